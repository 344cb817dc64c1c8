import {useState} from 'react';
import {View} from 'react-native';
import {
  EXPORT_SOURCE_TEXTS,
  QUALITY_LABELS,
} from '../../../../constants/messages';
import {useExportActions} from '../../../../hooks/useExports';
import {formatBytes} from '../../../../utils/byteText';
import {formatDate} from '../../../../utils/clockText';
import PillButton from '../../../common/core/PillButton';
import RoundButton from '../../../common/core/RoundButton';
import Typography from '../../../common/core/Typography';
import ConfirmPrompt from '../../../common/ConfirmPrompt';
import ListRow from '../../../common/ListRow';
import SheetFrame from '../../../common/SheetFrame';
import styles from './style';

const ExportRow = ({item}) => {
  const {share, saveCopy, remove} = useExportActions();
  const [step, setStep] = useState(null);
  const fileName = item.fileUri.split('/').at(-1);
  const close = () => setStep(null);
  const closeAndRun = action => () => {
    close();
    action(item);
  };

  return (
    <ListRow
      leading={
        <View style={styles.tile}>
          <Typography variant="caption" color="peach" allowFontScaling={false}>
            {item.format.toUpperCase()}
          </Typography>
        </View>
      }
      title={EXPORT_SOURCE_TEXTS[item.sourceKind].label}
      detail={[
        QUALITY_LABELS[item.quality],
        formatBytes(item.sizeBytes),
        formatDate(item.createdAt),
      ].join(' · ')}
      actions={
        <>
          <RoundButton
            glyph="more"
            color="inkQuiet"
            label={`More for ${fileName}`}
            onPress={() => setStep('menu')}
          />
          <RoundButton
            glyph="share"
            color="peach"
            label={`Share ${fileName}`}
            onPress={() => share(item)}
          />
        </>
      }>
      <SheetFrame title={fileName} isOpen={step === 'menu'} onClose={close}>
        <PillButton
          kind="secondary"
          title="Save to a folder"
          onPress={closeAndRun(saveCopy)}
        />
        <PillButton
          kind="destructive"
          title="Delete"
          onPress={() => setStep('delete')}
        />
      </SheetFrame>
      {step === 'delete' && (
        <ConfirmPrompt
          title="Delete this export?"
          message="Copies that you shared or saved elsewhere stay."
          confirmTitle="Delete"
          onConfirm={closeAndRun(remove)}
          onCancel={close}
        />
      )}
    </ListRow>
  );
};

export default ExportRow;
