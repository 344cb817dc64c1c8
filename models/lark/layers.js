// Lark's layers, each applied to one tile. Features are [frame, band, feature].
import {CHANNEL_COUNT, TILE_FRAME_COUNT} from '../frameTiles.js';

const POWER_EPSILON = 1e-8;

const addTensors = (graph, tensors) =>
  tensors.map(tensor => graph.addTensor(tensor));

/**
 * Layer normalisation without its scale and shift. InstanceNormalization does
 * the same arithmetic in half the time of LayerNormalization.
 */
export const addStandardization = (graph, {bandCount}, features) => {
  const rowCount = TILE_FRAME_COUNT * bandCount;
  const addFilled = value =>
    graph.addFloats([rowCount], new Array(rowCount).fill(value));
  const rows = graph.addNode('InstanceNormalization', [
    graph.addReshape(features, [1, rowCount, -1]),
    addFilled(1),
    addFilled(0),
  ]);
  return graph.addReshape(rows, [TILE_FRAME_COUNT, bandCount, -1]);
};

// [band, input, frame] to [band, output, frame].
const addBandLinear = (graph, {weight, bias}, input) =>
  graph.addNode('Add', [
    graph.addNode('MatMul', [graph.addTensor(weight), input]),
    graph.addTensor(bias),
  ]);

/** `stateInputs` are ONNX's sequence_lens, initial_h and initial_c. */
export const addLstm = (graph, sweep, input, direction, stateInputs = []) =>
  graph.addMultiOutputNode(
    'LSTM',
    [input, ...addTensors(graph, sweep.lstm[direction]), ...stateInputs],
    3,
    {
      hidden_size: sweep.hiddenSize,
      direction,
    },
  );

/** `hidden` is [frame, band, direction, unit]. */
export const addResidual = (graph, sweep, features, hidden) => {
  const projected = graph.addNode('Gemm', [
    graph.addReshape(hidden, [-1, 2 * sweep.hiddenSize]),
    ...addTensors(graph, sweep.projection),
  ]);
  return graph.addNode('Add', [
    features,
    graph.addNode('Reshape', [projected, graph.addNode('Shape', [features])]),
  ]);
};

export const addBandSweep = (graph, weights, sweep, features) => {
  const bandMajor = graph.addTranspose(
    addStandardization(graph, weights, features),
    [1, 0, 2],
  );
  const [hidden] = addLstm(graph, sweep, bandMajor, 'bidirectional');
  return addResidual(
    graph,
    sweep,
    features,
    graph.addTranspose(hidden, [2, 0, 1, 3]),
  );
};

export const addBandSplit = (graph, {groups}, {real, imaginary}) => {
  const power = graph.addNode('Add', [
    graph.addNode('Add', [
      graph.addNode('Mul', [real, real]),
      graph.addNode('Mul', [imaginary, imaginary]),
    ]),
    graph.addScalar(POWER_EPSILON),
  ]);
  const root = graph.addNode('Sqrt', [graph.addNode('Sqrt', [power])]);
  const compressed = graph.addNode(
    'Concat',
    [
      graph.addNode('Div', [real, root]),
      graph.addNode('Div', [imaginary, root]),
      root,
    ],
    {axis: 1},
  );
  const parts = graph.addSplit(
    compressed,
    0,
    groups.map(group => group.binCount * CHANNEL_COUNT),
  );
  const bands = groups.map(({split, bandCount}, index) =>
    addBandLinear(
      graph,
      split,
      graph.addReshape(parts[index], [bandCount, -1, TILE_FRAME_COUNT]),
    ),
  );
  return graph.addTranspose(
    graph.addNode('Concat', bands, {axis: 0}),
    [2, 0, 1],
  );
};

export const addMask = (graph, {groups, head, headNorm}, features) => {
  const normalized = graph.addNode('LayerNormalization', [
    features,
    ...addTensors(graph, headNorm),
  ]);
  const hidden = graph.addNode('Tanh', [
    addBandLinear(graph, head, graph.addTranspose(normalized, [1, 2, 0])),
  ]);
  const parts = graph.addSplit(
    hidden,
    0,
    groups.map(group => group.bandCount),
  );
  const masks = groups.map(({mask}, index) =>
    graph.addReshape(addBandLinear(graph, mask, parts[index]), [
      -1,
      2 * TILE_FRAME_COUNT,
    ]),
  );
  const [real, imaginary] = graph.addSplit(
    graph.addNode('Concat', masks, {axis: 0}),
    1,
    [TILE_FRAME_COUNT, TILE_FRAME_COUNT],
  );
  return {real, imaginary};
};
