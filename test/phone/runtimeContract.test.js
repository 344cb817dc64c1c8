import {describeRuntimeContract} from '../contract/runtimeContract.js';
import {installDoubles} from './doubles/index.js';

describe('the phone runtime', () => {
  describeRuntimeContract(directory => {
    installDoubles('android', directory);
    return require('../../engine/phone/index.js').createPhoneRuntime();
  });
});
