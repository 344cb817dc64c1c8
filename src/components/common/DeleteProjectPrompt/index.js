import {useProjectActions} from '../../../hooks/useProjects';
import ConfirmPrompt from '../ConfirmPrompt';

const DeleteProjectPrompt = ({project, onClose}) => {
  const {remove} = useProjectActions(project.id);
  return (
    <ConfirmPrompt
      title="Delete this song?"
      message={`“${project.title}” will be removed with its lyrics, takes and exports. The file you imported it from stays.`}
      confirmTitle="Delete"
      onConfirm={() => {
        remove();
        onClose();
      }}
      onCancel={onClose}
    />
  );
};

export default DeleteProjectPrompt;
