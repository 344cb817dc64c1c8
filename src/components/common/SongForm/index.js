import {useForm} from 'react-hook-form';
import PillButton from '../core/PillButton';
import FormEntry from '../FormEntry';

/** The title and artist form of Rename and of the lyrics lookup. */
const SongForm = ({
  project,
  isArtistRequired,
  submitTitle,
  isBusy,
  onSubmit,
  children,
}) => {
  const {control, handleSubmit, setFocus} = useForm({
    defaultValues: {title: project.title, artist: project.artist},
  });
  const submit = handleSubmit(({title, artist}) =>
    onSubmit({title: title.trim(), artist: artist.trim()}),
  );

  return (
    <>
      <FormEntry
        control={control}
        name="title"
        label="Title"
        requiredMessage="Enter the song's title"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('artist')}
      />
      <FormEntry
        control={control}
        name="artist"
        label="Artist"
        requiredMessage={isArtistRequired && 'Enter the artist'}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {children}
      <PillButton title={submitTitle} isBusy={isBusy} onPress={submit} />
    </>
  );
};

export default SongForm;
