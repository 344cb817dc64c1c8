import {Modal, View} from 'react-native';
import ButtonRow from '../core/ButtonRow';
import PillButton from '../core/PillButton';
import Typography from '../core/Typography';
import styles from './style';

/** Shown for as long as it is rendered. */
const ConfirmPrompt = ({title, message, confirmTitle, onConfirm, onCancel}) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    onRequestClose={onCancel}>
    <View style={styles.scrim}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <Typography role="heading" variant="display" color="inkWarm" isCentered>
          {title}
        </Typography>
        <Typography color="inkSoft" isCentered style={styles.message}>
          {message}
        </Typography>
        <ButtonRow>
          <PillButton kind="secondary" title="Cancel" onPress={onCancel} />
          <PillButton
            kind="destructive"
            title={confirmTitle}
            onPress={onConfirm}
          />
        </ButtonRow>
      </View>
    </View>
  </Modal>
);

export default ConfirmPrompt;
