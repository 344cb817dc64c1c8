const SAMPLE_COUNT = 44100;
const DIMS = [SAMPLE_COUNT, 2];
const SESSION_OPTIONS = {intraOpNumThreads: 1};

const createSamples = length =>
  Int16Array.from({length}, (_, index) => 8000 * Math.sin(index / 20));

export const describeModelContract = context => {
  const separateSamples = async (method, data) => {
    const model = await context.runtime.loadModel(method, SESSION_OPTIONS);
    try {
      return await model.run({mixture: {type: 'int16', data, dims: DIMS}});
    } finally {
      await model.release();
    }
  };
  const addStems = ({instrumental, vocals}) =>
    Array.from(vocals.data, (value, index) => value + instrumental.data[index]);

  test.each(['fast', 'hq'])('%s returns stems of the feed', async method => {
    const mixture = createSamples(SAMPLE_COUNT * 2);
    const stems = await separateSamples(method, mixture);
    expect(stems.vocals).toMatchObject({type: 'int16', dims: DIMS});
    expect(addStems(stems)).toEqual([...mixture]);
  });

  test('a feed may be a view into a larger buffer', async () => {
    const mixture = createSamples(SAMPLE_COUNT * 2 + 30).subarray(30);
    const stems = await separateSamples('fast', mixture);
    expect(addStems(stems)).toEqual([...mixture]);
  });

  test('an unknown name rejects', async () => {
    const promise = context.runtime.loadModel('unknown', SESSION_OPTIONS);
    await expect(promise).rejects.toBeDefined();
  });
};
