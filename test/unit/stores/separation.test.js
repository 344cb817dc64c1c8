import {selectJob} from '../../../src/stores/selectors.js';
import {updateSettings} from '../../../src/stores/slices/settings/index.js';
import {deleteProject} from '../../../src/stores/workflows/projects.js';
import {
  cancelSeparation,
  requestSeparation,
} from '../../../src/stores/workflows/separation.js';
import {openFakeApp} from '../../helpers/fakeApp.js';
import {createFakeDevice} from '../../helpers/fakeServices.js';
import {waitUntil} from '../../helpers/waitUntil.js';

test('a finished job records its stems', async () => {
  const app = await openFakeApp();
  (await app.startJob('fast')).finish();
  await app.waitForStatus('separated');
  expect(app.getProject()).toMatchObject({
    progress: 1,
    method: 'fast',
    instrumentalUri: 'fast/instrumental',
  });
});

test('a second job is queued until the first ends', async () => {
  const app = await openFakeApp();
  const secondId = await app.addProject();
  const firstJob = await app.startJob();
  app.dispatch(requestSeparation(secondId));
  expect([app.getProject().status, app.getProject(secondId).status]).toEqual([
    'separating',
    'queued',
  ]);

  firstJob.fail('decode');
  await waitUntil(() => app.engine.job?.projectId === secondId);
  expect(app.getProject(secondId).status).toBe('separating');
});

test('cancelling a queued job leaves the running one alone', async () => {
  const app = await openFakeApp();
  const secondId = await app.addProject();
  await app.startJob();
  app.dispatch(requestSeparation(secondId));
  await app.dispatch(cancelSeparation(secondId));
  expect([app.getProject().status, app.getProject(secondId).status]).toEqual([
    'separating',
    'cancelled',
  ]);
});

test('a job cancelled at once never reaches the engine', async () => {
  const app = await openFakeApp();
  app.dispatch(requestSeparation(app.projectId));
  await app.dispatch(cancelSeparation(app.projectId));
  await waitUntil(() => !selectJob(app.getState(), app.projectId));
  expect(app.getProject().status).toBe('cancelled');
  expect(app.engine.separate).not.toHaveBeenCalled();
});

test('cancelling a second separation keeps the first stems', async () => {
  const app = await openFakeApp();
  (await app.startJob('fast')).finish();
  await app.waitForStatus('separated');
  await app.startJob('hq');
  await app.dispatch(cancelSeparation(app.projectId));
  expect(app.getProject()).toMatchObject({
    status: 'separated',
    method: 'fast',
    instrumentalUri: 'fast/instrumental',
  });
});

test.each(['decode', 'memory', 'storage', 'interrupted'])(
  'a %s failure is recorded with its code',
  async errorCode => {
    const app = await openFakeApp();
    (await app.startJob()).fail(errorCode);
    await app.waitForStatus('failed');
    expect(app.getProject().errorCode).toBe(errorCode);
  },
);

test.each([
  ['auto', 4095, 'fast'],
  ['auto', 4096, 'hq'],
  ['fast', 8192, 'fast'],
  ['hq', 2048, 'hq'],
])(
  'preference %s with %d MB selects %s',
  async (methodPref, memoryMb, expectedMethod) => {
    const app = await openFakeApp({device: createFakeDevice({memoryMb})});
    app.dispatch(updateSettings({methodPref}));
    await app.startJob();
    expect(app.engine.separate).toHaveBeenCalledWith(
      app.projectId,
      expectedMethod,
    );
  },
);

test('the screen stays awake for the length of a job', async () => {
  const app = await openFakeApp();
  const job = await app.startJob();
  expect(app.device.setKeepAwake).toHaveBeenLastCalledWith(true);
  job.finish();
  await waitUntil(() => !selectJob(app.getState(), app.projectId));
  expect(app.device.setKeepAwake).toHaveBeenLastCalledWith(false);
});

test('a progress tick changes no persisted state', async () => {
  const app = await openFakeApp();
  await app.startJob();
  const {projects} = app.getState();
  app.engine.emitProgress({projectId: app.projectId, progress: 0.5});
  expect(selectJob(app.getState(), app.projectId).progress).toBe(0.5);
  expect(app.getState().projects).toBe(projects);
});

test('deleting a project cancels its job before removing its files', async () => {
  const app = await openFakeApp();
  await app.startJob();
  await app.dispatch(deleteProject(app.projectId));
  const getCallOrder = name => app.engine[name].mock.invocationCallOrder[0];
  expect(getCallOrder('cancel')).toBeLessThan(getCallOrder('deleteProject'));
  expect(app.getProject()).toBeUndefined();
});
