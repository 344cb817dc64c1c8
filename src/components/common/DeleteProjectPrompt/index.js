import {useState} from 'react';
import {useProjectActions} from '../../../hooks/useProjects';
import ConfirmPrompt from '../ConfirmPrompt';

const DeleteProjectPrompt = ({project, onClose}) => {
  const {remove} = useProjectActions(project.id);
  const [isDeleting, setIsDeleting] = useState(false);

  // It stays open meanwhile, so that the song cannot be opened as it disappears.
  const deleteAndClose = async () => {
    setIsDeleting(true);
    await remove();
    onClose();
  };
  return (
    <ConfirmPrompt
      title="Delete this song?"
      subject={project.title}
      message="Its lyrics, takes and exports go too. The file you imported it from stays."
      confirmTitle="Delete"
      isBusy={isDeleting}
      onConfirm={deleteAndClose}
      onCancel={onClose}
    />
  );
};

export default DeleteProjectPrompt;
