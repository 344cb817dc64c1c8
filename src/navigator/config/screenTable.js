import CreditsScreen from '../../screens/Credits/Credits.screen';
import ExportScreen from '../../screens/Export/Export.screen';
import LibraryScreen from '../../screens/Library/Library.screen';
import LyricsScreen from '../../screens/Lyrics/Lyrics.screen';
import MixScreen from '../../screens/Mix/Mix.screen';
import ProScreen from '../../screens/Pro/Pro.screen';
import ProjectScreen from '../../screens/Project/Project.screen';
import SettingsScreen from '../../screens/Settings/Settings.screen';
import SingScreen from '../../screens/Sing/Sing.screen';
import TapSyncScreen from '../../screens/TapSync/TapSync.screen';
import {ScreenId} from './screenIds';

// On iOS the back swipe would compete with faders and trim handles.
const WITHOUT_BACK_SWIPE = {gestureEnabled: false};

export const SCREEN_TABLE = [
  {id: ScreenId.LIBRARY, component: LibraryScreen},
  {id: ScreenId.PROJECT, component: ProjectScreen},
  {id: ScreenId.LYRICS, component: LyricsScreen},
  {id: ScreenId.TAP_SYNC, component: TapSyncScreen},
  {id: ScreenId.SING, component: SingScreen},
  {id: ScreenId.MIX, component: MixScreen, options: WITHOUT_BACK_SWIPE},
  {id: ScreenId.EXPORT, component: ExportScreen},
  {id: ScreenId.PRO, component: ProScreen},
  {id: ScreenId.SETTINGS, component: SettingsScreen},
  {id: ScreenId.CREDITS, component: CreditsScreen},
];
