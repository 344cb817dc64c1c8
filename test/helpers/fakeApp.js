import {openStore} from '../../src/stores/index.js';
import {selectProject} from '../../src/stores/selectors.js';
import {importSong} from '../../src/stores/workflows/projects.js';
import {requestSeparation} from '../../src/stores/workflows/separation.js';
import {createFakeServices} from './fakeServices.js';
import {waitUntil} from './waitUntil.js';

/** The real store on fake services, with one imported project. */
export const openFakeApp = async overrides => {
  const services = createFakeServices(overrides);
  const {dispatch, getState} = await openStore(services);
  const addProject = () => dispatch(importSong({fileName: 'Song'}));
  const projectId = await addProject();
  const getProject = (id = projectId) => selectProject(getState(), id);

  return {
    ...services,
    dispatch,
    getState,
    projectId,
    addProject,
    getProject,
    waitForStatus: (status, id) =>
      waitUntil(() => getProject(id).status === status),
    startJob: method => {
      dispatch(requestSeparation(projectId, method));
      return waitUntil(() => services.engine.job);
    },
  };
};
