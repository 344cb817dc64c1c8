import {View} from 'react-native';
import Row from '../core/Row';
import Typography from '../core/Typography';
import styles from './style';

const Section = ({title, accessory, children}) => (
  <View style={!accessory && styles.section}>
    <Row isSpread>
      <Typography role="heading" variant="section">
        {title}
      </Typography>
      {accessory}
    </Row>
    {children}
  </View>
);

export default Section;
