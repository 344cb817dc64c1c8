import {View} from 'react-native';
import {gradients} from '../../../../constants/tokens';
import GradientFill from '../../../common/core/GradientFill';
import PillButton from '../../../common/core/PillButton';
import Typography from '../../../common/core/Typography';
import LyricScroller from '../../../common/LyricScroller';
import styles from './style';

const LyricStage = ({title, lyrics, onAddLyrics, ...scrollerProps}) => (
  <View style={styles.stage}>
    <GradientFill gradient={gradients.flare} />
    {lyrics ? (
      <LyricScroller look="stage" isSynced={lyrics.synced} {...scrollerProps} />
    ) : (
      <View style={styles.empty}>
        <Typography variant="hero" color="inkDark" numberOfLines={2} isCentered>
          {title}
        </Typography>
        {onAddLyrics && (
          <PillButton
            kind="secondary"
            title="Add lyrics"
            onPress={onAddLyrics}
            style={styles.button}
          />
        )}
      </View>
    )}
  </View>
);

export default LyricStage;
