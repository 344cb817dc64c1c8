import pLimit from 'p-limit';
import {CHANNEL_COUNT, countSamples} from '../media/pcm.js';
import {SESSION_OPTIONS} from '../sessionOptions.js';

const createPcmFeeds = pcmByName =>
  Object.fromEntries(
    Object.entries(pcmByName).map(([name, pcm]) => [
      name,
      {type: 'int16', data: pcm, dims: [countSamples(pcm), CHANNEL_COUNT]},
    ]),
  );

/** Starts loading `size` sessions of a graph from PCM to stems. */
export const createSessionPool = (runtime, modelName, size) => {
  const slots = Array.from({length: size}, () => {
    const enqueue = pLimit(1);
    const loading = enqueue(() =>
      runtime.loadModel(modelName, SESSION_OPTIONS),
    );
    return task => enqueue(async () => task(await loading));
  });
  let runCount = 0;

  const run = pcmByName => {
    const withSession = slots[runCount % size];
    runCount += 1;
    return withSession(async session => {
      const outputs = await session.run(createPcmFeeds(pcmByName));
      return {
        instrumental: outputs.instrumental.data,
        vocals: outputs.vocals.data,
      };
    });
  };

  // A run cannot be stopped, so each session is released after its last one.
  const release = () =>
    Promise.allSettled(
      slots.map(withSession => withSession(session => session.release())),
    );

  return {run, release};
};
