import {CHANNEL_COUNT, TILE_FRAME_COUNT} from '../frameTiles.js';
import {DataType} from '../graphBuilder.js';

const FEATURES_PER_BIN = 3 * CHANNEL_COUNT;
const POWER_EPSILON = 1e-8;
// PyTorch stores LSTM gates as i, f, g, o; ONNX expects i, o, f, g.
const GATE_ORDER = [0, 3, 1, 2];
const WEIGHT_SUFFIXES = {
  forward: ['l0'],
  reverse: ['l0_reverse'],
  bidirectional: ['l0', 'l0_reverse'],
};

const countLayers = (tensors, pattern) =>
  Object.keys(tensors).filter(name => pattern.test(name)).length;

/** Every size comes from the tensors, so new weights need no code change. */
const readSizes = tensors => {
  const groups = Array.from(
    {length: countLayers(tensors, /^split\.\d+\.weight$/)},
    (_, index) => {
      const [bandCount, inputCount] = tensors[`split.${index}.weight`].dims;
      return {bandCount, binCount: (bandCount * inputCount) / FEATURES_PER_BIN};
    },
  );
  const [bandCount, featureCount] = tensors['head.weight'].dims;
  return {
    groups,
    bandCount,
    featureCount,
    binCount: groups.reduce((sum, group) => sum + group.binCount, 0),
    hiddenSize: tensors['over_time.0.lstm.weight_hh_l0'].dims[1],
    depth: countLayers(tensors, /^over_time\.\d+\.out\.weight$/),
  };
};

/**
 * Lark's layers, each applied to one tile of frames. Features are
 * [frame, band, feature]. Weights are stored as in the file; ONNX Runtime folds
 * the casts and transposes on them when it loads the graph.
 */
export const createLarkLayers = tensors => {
  const sizes = readSizes(tensors);
  const {groups, bandCount, hiddenSize} = sizes;

  const addWeight = (graph, name) => {
    const {dataType, dims, bytes} = tensors[name];
    const stored = graph.addConstant(dataType, dims, bytes);
    return graph.addCast(stored, DataType.FLOAT);
  };

  const addLayerNorm = (graph, name, input) =>
    graph.addNode('LayerNormalization', [
      input,
      addWeight(graph, `${name}.weight`),
      addWeight(graph, `${name}.bias`),
    ]);

  // [band, input, frame] to [band, output, frame].
  const addBandLinear = (graph, name, input) => {
    const addTransposed = suffix =>
      graph.addTranspose(addWeight(graph, `${name}.${suffix}`), [0, 2, 1]);
    return graph.addNode('Add', [
      graph.addNode('MatMul', [addTransposed('weight'), input]),
      addTransposed('bias'),
    ]);
  };

  /** `stateInputs` are ONNX's sequence_lens, initial_h and initial_c. */
  const addLstm = (graph, name, input, direction, stateInputs = []) => {
    const suffixes = WEIGHT_SUFFIXES[direction];
    const addGates = (kinds, dims) => {
      const parts = suffixes.flatMap(suffix =>
        kinds.map(kind => addWeight(graph, `${name}.lstm.${kind}_${suffix}`)),
      );
      const gates = graph.addReshape(
        graph.addNode('Concat', parts, {axis: 0}),
        [parts.length, GATE_ORDER.length, -1],
      );
      const indices = graph.addIntegers(GATE_ORDER);
      const ordered = graph.addNode('Gather', [gates, indices], {axis: 1});
      return graph.addReshape(ordered, [suffixes.length, ...dims]);
    };
    const matrixDims = [GATE_ORDER.length * hiddenSize, -1];
    return graph.addMultiOutputNode(
      'LSTM',
      [
        input,
        addGates(['weight_ih'], matrixDims),
        addGates(['weight_hh'], matrixDims),
        addGates(['bias_ih', 'bias_hh'], [-1]),
        ...stateInputs,
      ],
      3,
      {hidden_size: hiddenSize, direction},
    );
  };

  // `hidden` is [frame, band, direction, unit].
  const addResidual = (graph, name, features, hidden) => {
    const projected = graph.addNode(
      'Gemm',
      [
        graph.addReshape(hidden, [-1, 2 * hiddenSize]),
        addWeight(graph, `${name}.out.weight`),
        addWeight(graph, `${name}.out.bias`),
      ],
      {transB: 1},
    );
    return graph.addNode('Add', [
      features,
      graph.addReshape(projected, [TILE_FRAME_COUNT, bandCount, -1]),
    ]);
  };

  const addBandSweep = (graph, name, features) => {
    const normalized = addLayerNorm(graph, `${name}.norm`, features);
    const bandMajor = graph.addTranspose(normalized, [1, 0, 2]);
    const [hidden] = addLstm(graph, name, bandMajor, 'bidirectional');
    const frameMajor = graph.addTranspose(hidden, [2, 0, 1, 3]);
    return addResidual(graph, name, features, frameMajor);
  };

  const addBandSplit = (graph, {real, imaginary}) => {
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
    const groupSizes = groups.map(group => group.binCount * CHANNEL_COUNT);
    const bands = graph
      .addSplit(compressed, 0, groupSizes)
      .map((part, index) => {
        const dims = [groups[index].bandCount, -1, TILE_FRAME_COUNT];
        return addBandLinear(
          graph,
          `split.${index}`,
          graph.addReshape(part, dims),
        );
      });
    const bandMajor = graph.addNode('Concat', bands, {axis: 0});
    return graph.addTranspose(bandMajor, [2, 0, 1]);
  };

  const addMask = (graph, features) => {
    const normalized = addLayerNorm(graph, 'head_norm', features);
    const hidden = graph.addNode('Tanh', [
      addBandLinear(graph, 'head', graph.addTranspose(normalized, [1, 2, 0])),
    ]);
    const groupSizes = groups.map(group => group.bandCount);
    const masks = graph
      .addSplit(hidden, 0, groupSizes)
      .map((part, index) => addBandLinear(graph, `mask.${index}`, part))
      .map(mask => graph.addReshape(mask, [-1, 2 * TILE_FRAME_COUNT]));
    const [real, imaginary] = graph.addSplit(
      graph.addNode('Concat', masks, {axis: 0}),
      1,
      [TILE_FRAME_COUNT, TILE_FRAME_COUNT],
    );
    return {real, imaginary};
  };

  return {
    sizes,
    addBandSplit,
    addBandSweep,
    addLayerNorm,
    addLstm,
    addMask,
    addResidual,
  };
};
