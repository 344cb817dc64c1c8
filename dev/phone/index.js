// The entry of debug builds: the real phone services with fake billing and ads.
import '../../platform/polyfills.js';
import {createPhoneServices} from '../../platform/index.js';
import {registerApp} from '../../platform/registerApp.js';
import {createFakeAds} from '../standIns/ads.js';
import {createFakeBilling} from '../standIns/billing.js';

const services = createPhoneServices();

registerApp({
  ...services,
  ads: createFakeAds(),
  billing: createFakeBilling({storage: services.storage}),
});
