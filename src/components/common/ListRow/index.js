import {View} from 'react-native';
import Panel from '../core/Panel';
import Touchable from '../core/Touchable';
import Typography from '../core/Typography';
import styles from './style';

/** `status` is part of the row's own button; `actions` are buttons beside it. */
const ListRow = ({
  leading,
  title,
  detail,
  status,
  actions,
  isLit,
  label,
  onPress,
  children,
  ...touchableProps
}) => {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Typography variant="rowTitle" numberOfLines={1}>
          {title}
        </Typography>
        {typeof detail === 'string' ? (
          <Typography variant="meta" color="inkQuiet" numberOfLines={2}>
            {detail}
          </Typography>
        ) : (
          detail
        )}
      </View>
      {status}
    </>
  );
  return (
    <Panel isLit={isLit} style={styles.card}>
      {onPress ? (
        <Touchable
          label={label}
          onPress={onPress}
          style={styles.main}
          {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
      {children}
    </Panel>
  );
};

export default ListRow;
