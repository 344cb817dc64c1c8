import {setUpTemporaryDirectory} from '../contract/temporaryDirectory.js';
import {installDoubles} from './doubles/index.js';

export const PLATFORMS = ['android', 'ios'];

export const createServices = () =>
  require('../../platform/index.js').createPhoneServices();

/** Returns an object that holds new doubles and `services` in each test. */
export const setUpPhone = platform => {
  const getDirectory = setUpTemporaryDirectory();
  const phone = {};
  beforeEach(() => {
    Object.assign(phone, installDoubles(platform, getDirectory()));
    phone.services = createServices();
  });
  return phone;
};
