import {Modal, View} from 'react-native';
import ButtonRow from '../core/ButtonRow';
import PillButton from '../core/PillButton';
import Typography from '../core/Typography';
import styles from './style';

/** Shown for as long as it is rendered. */
const ConfirmPrompt = ({
  title,
  subject,
  message,
  confirmTitle,
  isBusy,
  onConfirm,
  onCancel,
}) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    animationType="fade"
    onRequestClose={() => !isBusy && onCancel()}>
    <View style={styles.scrim}>
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <Typography role="heading" variant="display" color="inkWarm" isCentered>
          {title}
        </Typography>
        {subject && (
          <Typography variant="rowTitle" numberOfLines={2} isCentered>
            {subject}
          </Typography>
        )}
        <Typography color="inkSoft" isCentered style={styles.message}>
          {message}
        </Typography>
        <ButtonRow>
          <PillButton
            kind="secondary"
            title="Cancel"
            isDisabled={isBusy}
            onPress={onCancel}
          />
          <PillButton
            kind="destructive"
            title={confirmTitle}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </ButtonRow>
      </View>
    </View>
  </Modal>
);

export default ConfirmPrompt;
