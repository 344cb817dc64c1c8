import './platform/polyfills.js';
import {createPhoneServices} from './platform/index.js';
import {registerApp} from './platform/registerApp.js';

registerApp(createPhoneServices());
