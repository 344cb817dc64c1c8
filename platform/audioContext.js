import {AudioContext} from 'react-native-audio-api';

const SAMPLE_RATE = 44100;

class SessionAudioContext extends AudioContext {
  constructor(releaseSession) {
    super({sampleRate: SAMPLE_RATE});
    this.releaseSession = releaseSession;
    this.pendingBuffers = new Set();
  }

  // The native decoder reads `buffer` on another thread without retaining it.
  decodeAudioData(buffer) {
    this.pendingBuffers.add(buffer);
    return super
      .decodeAudioData(buffer)
      .finally(() => this.pendingBuffers.delete(buffer));
  }

  close() {
    return super.close().finally(this.releaseSession);
  }
}

/** Creates a context that holds the audio session until it is closed. */
export const createAudioContext = audioSession => {
  const client = Symbol('audioContext');
  return audioSession.acquire(
    client,
    () => new SessionAudioContext(() => audioSession.release(client)),
  );
};
