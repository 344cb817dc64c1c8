import {describeFilesContract} from './filesContract.js';
import {describeModelContract} from './modelContract.js';
import {setUpTemporaryDirectory} from './temporaryDirectory.js';
import {describeToolContract} from './toolContract.js';

/** Tests `createRuntime(directory)` against docs/interfaces.md. */
export const describeRuntimeContract = createRuntime => {
  const getDirectory = setUpTemporaryDirectory();
  const context = {
    resolvePath: name => `${context.runtime.dataDirectory}/${name}`,
  };
  beforeEach(() => {
    context.runtime = createRuntime(getDirectory());
  });

  test('dataDirectory exists', async () => {
    const {dataDirectory, files} = context.runtime;
    expect(await files.exists(dataDirectory)).toBe(true);
  });

  test('threadCount is a positive integer', () => {
    expect(String(context.runtime.threadCount)).toMatch(/^[1-9]\d*$/);
  });

  describe('files', () => describeFilesContract(context));
  describe('runTool', () => describeToolContract(context));
  describe('loadModel', () => describeModelContract(context));
};
