import Glyph from '../../../common/core/Glyph';
import Panel from '../../../common/core/Panel';
import Row from '../../../common/core/Row';
import Typography from '../../../common/core/Typography';
import styles from './style';

const PERKS = [
  {name: 'High quality', detail: '256 kbps'},
  {name: 'Lossless', detail: 'WAV and ALAC'},
  {name: 'No ads'},
];

const PerkList = () => (
  <Panel style={styles.panel}>
    {PERKS.map(({name, detail}) => (
      <Row key={name} style={styles.row}>
        <Glyph name="check" color="sand" />
        <Typography style={styles.name}>{name}</Typography>
        <Typography variant="meta" color="inkQuiet">
          {detail}
        </Typography>
      </Row>
    ))}
  </Panel>
);

export default PerkList;
