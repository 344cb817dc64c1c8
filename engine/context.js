import {createRenderCache} from './library/renderCache.js';
import {createEnvelopeMeter} from './media/envelope.js';
import {createVoiceProcessor} from './mixing/voice.js';

/** The runtime, with the stateful parts that the engine's operations share. */
export const createEngineContext = runtime => {
  const context = {
    runtime,
    cache: createRenderCache(runtime),
    meter: createEnvelopeMeter(runtime),
  };
  return {...context, voice: createVoiceProcessor(context)};
};
