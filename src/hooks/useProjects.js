import {useDispatch, useSelector} from 'react-redux';
import {selectProject, selectProjects} from '../stores/selectors';
import {updateProject} from '../stores/slices/projects';
import {deleteProject} from '../stores/workflows/projects';
import {useNotify} from './useNotify';
import {useSaveChange} from './useSaveChange';

export const useProjects = () => useSelector(selectProjects);

export const useProject = projectId =>
  useSelector(state => selectProject(state, projectId));

export const useProjectActions = projectId => {
  const dispatch = useDispatch();
  const saveChange = useSaveChange();
  const {showError} = useNotify();
  return {
    update: changes => saveChange(updateProject({id: projectId, ...changes})),
    remove: () =>
      dispatch(deleteProject(projectId)).catch(error =>
        showError("Couldn't delete the song", error),
      ),
  };
};
