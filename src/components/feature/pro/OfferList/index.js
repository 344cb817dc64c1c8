import {View} from 'react-native';
import {PLAN_TEXTS} from '../../../../constants/messages';
import {gradients} from '../../../../constants/tokens';
import GradientFill from '../../../common/core/GradientFill';
import Panel from '../../../common/core/Panel';
import RadioMark from '../../../common/core/RadioMark';
import Touchable from '../../../common/core/Touchable';
import Typography from '../../../common/core/Typography';
import styles from './style';

const OfferTile = ({offer, isSelected, onPress}) => {
  const {name, detail} = PLAN_TEXTS[offer.productType];
  return (
    <Touchable
      role="radio"
      label={`${name}, ${offer.price}, ${detail}`}
      isChecked={isSelected}
      onPress={onPress}
      style={[styles.ring, isSelected && styles.selectedRing]}>
      <View style={styles.tile}>
        <GradientFill gradient={gradients.honey} />
        <RadioMark isChecked={isSelected} color="inkDark" />
        <View style={styles.texts}>
          <Typography variant="action" color="inkDark">
            {name}
          </Typography>
          <Typography variant="meta" color="inkDark">
            {detail}
          </Typography>
        </View>
        <Typography variant="display" color="inkDark">
          {offer.price}
        </Typography>
      </View>
    </Touchable>
  );
};

const OfferList = ({offers, selectedOffer, onSelect}) =>
  offers ? (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {offers.map(offer => (
        <OfferTile
          key={offer.productType}
          offer={offer}
          isSelected={offer === selectedOffer}
          onPress={() => onSelect(offer.productType)}
        />
      ))}
    </View>
  ) : (
    <View
      role="progressbar"
      aria-label="Loading prices"
      style={styles.placeholders}>
      <Panel style={styles.tile} />
      <Panel style={styles.tile} />
    </View>
  );

export default OfferList;
