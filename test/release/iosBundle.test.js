import {describeReleaseBundle} from './bundleSuite.js';

describe('the iOS release bundle', () => describeReleaseBundle('ios'));
