import {View} from 'react-native';
import Typography from '../../components/common/core/Typography';
import OptionGroup from '../../components/common/OptionGroup';
import ScreenFrame from '../../components/common/ScreenFrame';
import Section from '../../components/common/Section';
import CREDITS from '../../constants/credits.json';
import styles from './Credits.style';

const CreditsScreen = () => (
  <ScreenFrame title="Credits">
    {Object.entries(CREDITS).map(([title, entries]) => (
      <Section key={title} title={title}>
        <OptionGroup>
          {entries.map(([name, author, licence]) => (
            <View key={name} style={styles.entry}>
              <Typography variant="rowTitle">{name}</Typography>
              <Typography variant="meta" color="inkSoft" selectable>
                {author}
              </Typography>
              <Typography variant="meta" color="inkQuiet" selectable>
                {licence}
              </Typography>
            </View>
          ))}
        </OptionGroup>
      </Section>
    ))}
  </ScreenFrame>
);

export default CreditsScreen;
