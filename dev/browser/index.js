// The browser entry: the real App and engine, with stand-ins for the phone.
import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';
import {createLiveMixer} from '../../engine/mixing/live/liveMixer.js';
import {SAMPLE_RATE} from '../../engine/media/pcm.js';
import {createLyricsProvider} from '../../src/api/lyrics/index.js';
import App from '../../src/App.js';
import {createFakeAds} from '../standIns/ads.js';
import {createFakeBilling} from '../standIns/billing.js';
import {createFakeLyricsProvider} from '../standIns/lyrics.js';
import {createBrowserDevice} from './device.js';
import {createBrowserFiles} from './files.js';
import Gradient from './Gradient.js';
import {connectToHost} from './hostConnection.js';
import {createBrowserPlayer} from './player.js';
import {createBrowserRecorder} from './recorder.js';
import StandInPanel from './StandInPanel.js';
import {getSwitch} from './switches.js';

const root = createRoot(document.getElementById('root'));
const host = await connectToHost(() =>
  root.render(
    <p>
      Unsung was opened in another tab, or its host has stopped. Reload to
      continue here.
    </p>,
  ),
);

const fakeLyrics = createFakeLyricsProvider(() => getSwitch('lyrics'));
const selectLyricsProvider = () =>
  getSwitch('lyrics') === 'real'
    ? createLyricsProvider({endpoint: import.meta.env.LYRICS_ENDPOINT})
    : fakeLyrics;

const services = {
  engine: host.engine,
  createLiveMixer: () =>
    createLiveMixer({
      engine: host.engine,
      createAudioContext: () => new AudioContext({sampleRate: SAMPLE_RATE}),
    }),
  storage: host.storage,
  files: createBrowserFiles(),
  device: createBrowserDevice(),
  player: createBrowserPlayer(),
  recorder: createBrowserRecorder(host),
  components: {Gradient, SheetTextInput: TextInput},
  lyricsProvider: {search: query => selectLyricsProvider().search(query)},
  billing: createFakeBilling({
    storage: host.storage,
    getMode: () => getSwitch('billing'),
  }),
  ads: createFakeAds({
    onInterstitial: () => window.dispatchEvent(new Event('interstitial')),
  }),
};

root.render(
  <App
    services={
      getSwitch('billing') === 'absent'
        ? {...services, billing: undefined}
        : services
    }
  />,
);
createRoot(document.getElementById('panel')).render(<StandInPanel />);
