import {createDesktopRuntime} from '../../dev/runtime/index.js';
import {describeRuntimeContract} from '../contract/runtimeContract.js';

describe('the desktop runtime', () => {
  describeRuntimeContract(dataDirectory =>
    createDesktopRuntime({dataDirectory}),
  );
});
