import {formatPreciseClock} from '../../../../utils/clockText';
import Panel from '../../../common/core/Panel';
import Row from '../../../common/core/Row';
import Typography from '../../../common/core/Typography';
import FollowingList from '../../../common/FollowingList';
import styles from './style';

const StampList = ({lines, nextIndex}) => {
  const renderLine = ({index, text, timeMs}) =>
    index === nextIndex ? (
      <Panel isLit style={styles.nextLine}>
        <Typography variant="display" color="inkWarm" followsScript>
          {text}
        </Typography>
      </Panel>
    ) : (
      <Row style={styles.line}>
        <Typography
          color={timeMs === null ? 'inkSoft' : 'inkQuiet'}
          followsScript
          style={styles.text}>
          {text}
        </Typography>
        {timeMs !== null && (
          <Typography variant="label" color="sand" isNumeric>
            {formatPreciseClock(timeMs)}
          </Typography>
        )}
      </Row>
    );

  return (
    <FollowingList
      label="Lines to sync"
      lines={lines}
      followedIndex={Math.min(nextIndex, lines.length - 1)}
      estimatedRowHeight={40}
      renderLine={renderLine}
    />
  );
};

export default StampList;
