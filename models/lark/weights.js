import {CHANNEL_COUNT} from '../frameTiles.js';
import {transposeMatrices} from '../matrices.js';

const FEATURES_PER_BIN = 3 * CHANNEL_COUNT;
// PyTorch stores LSTM gates as i, f, g, o; ONNX expects i, o, f, g.
const GATE_ORDER = [0, 3, 1, 2];

const joinValues = (dims, parts) => ({
  dims,
  values: Float32Array.from(parts.flatMap(part => Array.from(part))),
});

const reorderGates = values => {
  const length = values.length / GATE_ORDER.length;
  return GATE_ORDER.map(gate =>
    values.subarray(gate * length, (gate + 1) * length),
  );
};

/** One direction of an LSTM, with the preceding norm's scale and shift folded in. */
const readLstmDirection = (tensors, name, suffix) => {
  const getValues = kind => tensors[`${name}.lstm.${kind}_${suffix}`].values;
  const scale = tensors[`${name}.norm.weight`].values;
  const shift = tensors[`${name}.norm.bias`].values;
  const inputWeights = getValues('weight_ih');
  const inputBias = getValues('bias_ih').map((bias, row) =>
    shift.reduce(
      (sum, value, column) =>
        sum + value * inputWeights[row * shift.length + column],
      bias,
    ),
  );
  return {
    input: reorderGates(
      inputWeights.map((value, index) => value * scale[index % scale.length]),
    ),
    recurrent: reorderGates(getValues('weight_hh')),
    bias: [...reorderGates(inputBias), ...reorderGates(getValues('bias_hh'))],
  };
};

const readSweep = (tensors, name) => {
  const [rowCount, inputCount] = tensors[`${name}.lstm.weight_ih_l0`].dims;
  const hiddenSize = rowCount / GATE_ORDER.length;
  const forward = readLstmDirection(tensors, name, 'l0');
  const reverse = readLstmDirection(tensors, name, 'l0_reverse');
  // ONNX's W, R and B.
  const stack = directions => [
    joinValues(
      [directions.length, rowCount, inputCount],
      directions.flatMap(item => item.input),
    ),
    joinValues(
      [directions.length, rowCount, hiddenSize],
      directions.flatMap(item => item.recurrent),
    ),
    joinValues(
      [directions.length, 2 * rowCount],
      directions.flatMap(item => item.bias),
    ),
  ];
  return {
    hiddenSize,
    lstm: {
      forward: stack([forward]),
      reverse: stack([reverse]),
      bidirectional: stack([forward, reverse]),
    },
    projection: [
      transposeMatrices(tensors[`${name}.out.weight`]),
      tensors[`${name}.out.bias`],
    ],
  };
};

const readBandLinear = (tensors, name) => ({
  weight: transposeMatrices(tensors[`${name}.weight`]),
  bias: transposeMatrices(tensors[`${name}.bias`]),
});

const mapLayers = (tensors, pattern, readLayer) =>
  Object.keys(tensors)
    .filter(name => pattern.test(name))
    .map((_, index) => readLayer(index));

/**
 * Lark's tensors in the layouts that the graph uses. Every size comes from the
 * tensors, so new weights need no code change.
 */
export const arrangeLarkWeights = tensors => {
  const groups = mapLayers(tensors, /^split\.\d+\.weight$/, index => {
    const [bandCount, inputCount] = tensors[`split.${index}.weight`].dims;
    return {
      bandCount,
      binCount: (bandCount * inputCount) / FEATURES_PER_BIN,
      split: readBandLinear(tensors, `split.${index}`),
      mask: readBandLinear(tensors, `mask.${index}`),
    };
  });
  const [bandCount, featureCount] = tensors['head.weight'].dims;
  return {
    groups,
    bandCount,
    featureCount,
    binCount: groups.reduce((sum, group) => sum + group.binCount, 0),
    blocks: mapLayers(tensors, /^over_time\.\d+\.out\.weight$/, index => ({
      overBands: readSweep(tensors, `over_bands.${index}`),
      overTime: readSweep(tensors, `over_time.${index}`),
    })),
    headNorm: [tensors['head_norm.weight'], tensors['head_norm.bias']],
    head: readBandLinear(tensors, 'head'),
  };
};
