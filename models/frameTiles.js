import {DataType} from './graphBuilder.js';

// The network runs on a few STFT frames at a time. A tile's intermediate values
// stay in the CPU cache, and a whole chunk's are never allocated.
export const TILE_FRAME_COUNT = 32;
export const CHANNEL_COUNT = 2;
export const HOPS_PER_FRAME = 4;

const LEADING_HOP_COUNT = HOPS_PER_FRAME / 2;
const HOP_OFFSETS = [0, 1, 2, 3];

const addCeilingDivision = (graph, value, divisor) =>
  graph.addNode('Div', [
    graph.addNode('Add', [value, graph.addIntegers([divisor - 1])]),
    graph.addIntegers([divisor]),
  ]);

const addRange = (graph, count) =>
  graph.addNode('Range', [
    graph.addIntegers([0], []),
    graph.addNode('Squeeze', [count]),
    graph.addIntegers([1], []),
  ]);

/**
 * Lays `samples` [sampleCount, 2] out for a centred STFT. Returns the padded
 * signal as `hops` [hopCount, hopSize x 2], and `frameIndices` and `frameMask`
 * [tileCount, TILE_FRAME_COUNT]; the mask is 0 where the last tile is padding.
 */
export const addFrameTiles = (graph, samples, hopSize) => {
  const calculate = (operator, value, operand) =>
    graph.addNode(operator, [value, graph.addIntegers([operand])]);

  const sampleCount = graph.addNode('Shape', [samples], {end: 1});
  const frameCount = calculate(
    'Add',
    addCeilingDivision(graph, sampleCount, hopSize),
    1,
  );
  const tileCount = addCeilingDivision(graph, frameCount, TILE_FRAME_COUNT);
  const paddedFrameCount = calculate('Mul', tileCount, TILE_FRAME_COUNT);
  const hopCount = calculate('Add', paddedFrameCount, HOPS_PER_FRAME - 1);

  const signalStart = graph.addIntegers([LEADING_HOP_COUNT * hopSize]);
  const signalEnd = graph.addNode('Add', [signalStart, sampleCount]);
  const trailingLength = graph.addNode('Sub', [
    calculate('Mul', hopCount, hopSize),
    signalEnd,
  ]);
  const zero = graph.addIntegers([0]);
  const padded = graph.addNode('Pad', [
    samples,
    graph.addNode('Concat', [signalStart, zero, trailingLength, zero], {
      axis: 0,
    }),
  ]);

  const frameIndices = graph.addReshape(addRange(graph, paddedFrameCount), [
    -1,
    TILE_FRAME_COUNT,
  ]);
  return {
    hops: graph.addReshape(padded, [-1, hopSize * CHANNEL_COUNT]),
    frameIndices,
    frameMask: graph.addCast(
      graph.addNode('Less', [frameIndices, frameCount]),
      DataType.FLOAT,
    ),
    frameCount,
    hopCount,
    signalStart,
    signalEnd,
  };
};

/** One tile's frames, [TILE_FRAME_COUNT, windowSize x 2]. */
export const addTileFrames = (graph, hops, frameIndices) => {
  const hopIndices = graph.addNode('Add', [
    graph.addReshape(frameIndices, [TILE_FRAME_COUNT, 1]),
    graph.addIntegers(HOP_OFFSETS),
  ]);
  const frames = graph.addNode('Gather', [hops, hopIndices]);
  return graph.addReshape(frames, [TILE_FRAME_COUNT, -1]);
};

/**
 * Overlap-adds one tile's `frames` onto `pendingHops`, the 3 hops that the
 * previous tile left incomplete. Returns the new pending and the finished hops.
 */
export const addTileOverlapAdd = (graph, frames, pendingHops) => {
  const pendingCount = HOPS_PER_FRAME - 1;
  const partCount = TILE_FRAME_COUNT * HOPS_PER_FRAME;
  const dims = [TILE_FRAME_COUNT + pendingCount, partCount + pendingCount];
  const summation = new Float32Array(dims[0] * dims[1]);
  for (let part = 0; part < dims[1]; part += 1) {
    const hop =
      part < partCount
        ? Math.floor(part / HOPS_PER_FRAME) + (part % HOPS_PER_FRAME)
        : part - partCount;
    summation[hop * dims[1] + part] = 1;
  }

  const parts = graph.addNode(
    'Concat',
    [graph.addReshape(frames, [partCount, -1]), pendingHops],
    {axis: 0},
  );
  const [finished, pending] = graph.addSplit(
    graph.addNode('MatMul', [graph.addFloats(dims, summation), parts]),
    0,
    [TILE_FRAME_COUNT, pendingCount],
  );
  return [pending, finished];
};

/**
 * Divides overlap-added `hops` by the summed squared `window` of the frames
 * that cover them, and removes the padding. Returns [sampleCount, 2].
 */
export const addSignalFromHops = (graph, hops, tiles, window) => {
  const coveringFrames = graph.addNode('Sub', [
    graph.addReshape(addRange(graph, tiles.hopCount), [-1, 1]),
    graph.addIntegers(HOP_OFFSETS),
  ]);
  const isCovered = graph.addNode('And', [
    graph.addNode('Greater', [coveringFrames, graph.addIntegers([-1])]),
    graph.addNode('Less', [coveringFrames, tiles.frameCount]),
  ]);
  const envelope = graph.addNode('MatMul', [
    graph.addCast(isCovered, DataType.FLOAT),
    graph.addFloats(
      [HOPS_PER_FRAME, window.length / HOPS_PER_FRAME],
      window.map(value => value * value),
    ),
  ]);
  const padded = graph.addReshape(graph.addNode('Div', [hops, envelope]), [
    -1,
    CHANNEL_COUNT,
  ]);
  return graph.addNode('Slice', [padded, tiles.signalStart, tiles.signalEnd]);
};
