import {useEffect, useEffectEvent, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {applyLyricEdit} from '../../../../utils/lyricEditing';
import {formatCount} from '../../../../utils/numberText';
import ButtonRow from '../../../common/core/ButtonRow';
import PillButton from '../../../common/core/PillButton';
import Typography from '../../../common/core/Typography';
import ConfirmPrompt from '../../../common/ConfirmPrompt';
import FormEntry from '../../../common/FormEntry';
import SheetFrame from '../../../common/SheetFrame';

const LineCount = ({control}) => {
  const text = useWatch({control, name: 'text'});
  const lineCount = text.split('\n').filter(line => line.trim()).length;
  return (
    <Typography variant="meta" color="inkQuiet">
      {formatCount(lineCount, 'line')}
    </Typography>
  );
};

const LyricEditor = ({lines, isOpen, onSave, onClose}) => {
  const {
    control,
    handleSubmit,
    reset,
    setError,
    formState: {isDirty},
  } = useForm({defaultValues: {text: ''}});
  const [isConfirming, setIsConfirming] = useState(false);

  const loadText = useEffectEvent(() =>
    reset({text: lines.map(line => line.text).join('\n')}),
  );
  useEffect(() => {
    if (isOpen) {
      loadText();
    }
  }, [isOpen]);

  const requestClose = () => (isDirty ? setIsConfirming(true) : onClose());
  const submit = handleSubmit(async ({text}) => {
    const edited = applyLyricEdit(lines, text);
    if (edited.lines.length === 0) {
      setError('text', {message: 'Enter at least one line'});
    } else if (await onSave(edited)) {
      onClose();
    }
  });

  return (
    <>
      <SheetFrame
        title="Type lyrics"
        isOpen={isOpen}
        isLocked={isDirty}
        isFullHeight
        onClose={requestClose}>
        <FormEntry
          control={control}
          name="text"
          label="One lyric line per row"
          placeholder="Type or paste lyrics. LRC with timestamps works too."
          multiline
        />
        <LineCount control={control} />
        <ButtonRow>
          <PillButton kind="secondary" title="Cancel" onPress={requestClose} />
          <PillButton title="Save" onPress={submit} />
        </ButtonRow>
      </SheetFrame>
      {isConfirming && (
        <ConfirmPrompt
          title="Discard your changes?"
          message="What you typed hasn't been saved."
          confirmTitle="Discard"
          onConfirm={() => {
            setIsConfirming(false);
            onClose();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default LyricEditor;
