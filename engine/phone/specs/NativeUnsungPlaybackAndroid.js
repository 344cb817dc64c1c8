/**
 * Codegen skips a module on iOS when its name ends in "Android"; the default
 * export is null there.
 * @flow
 */
import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from 'react-native';

export interface Spec extends TurboModule {
  beginPlayback(headlessTaskKey: string): void;
  endPlayback(): void;
  +onAudioBecomingNoisy: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('UnsungPlaybackAndroid');
