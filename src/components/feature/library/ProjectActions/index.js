import {View} from 'react-native';
import {useProjectActions} from '../../../../hooks/useProjects';
import PillButton from '../../../common/core/PillButton';
import CoverTile from '../../../common/CoverTile';
import DeleteProjectPrompt from '../../../common/DeleteProjectPrompt';
import SheetFrame from '../../../common/SheetFrame';
import SongForm from '../../../common/SongForm';
import styles from './style';

/** The long-press menu and what it leads to. `step` is menu, rename, delete or null. */
const ProjectActions = ({project, step, onStepChange}) => {
  const {update} = useProjectActions(project.id);
  const close = () => onStepChange(null);

  return (
    <>
      <SheetFrame
        title={project.title}
        isOpen={step === 'menu'}
        onClose={close}>
        <View style={styles.cover}>
          <CoverTile project={project} size={72} />
        </View>
        <PillButton
          kind="secondary"
          title="Rename"
          onPress={() => onStepChange('rename')}
        />
        <PillButton
          kind="destructive"
          title="Delete"
          onPress={() => onStepChange('delete')}
        />
      </SheetFrame>
      <SheetFrame title="Rename" isOpen={step === 'rename'} onClose={close}>
        <SongForm
          project={project}
          submitTitle="Save"
          onSubmit={async song => (await update(song)) && close()}
        />
      </SheetFrame>
      {step === 'delete' && (
        <DeleteProjectPrompt project={project} onClose={close} />
      )}
    </>
  );
};

export default ProjectActions;
