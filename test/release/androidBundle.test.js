import {describeReleaseBundle} from './bundleSuite.js';

describe('the Android release bundle', () => describeReleaseBundle('android'));
