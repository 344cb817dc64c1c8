import {CHANNEL_COUNT} from './frameTiles.js';
import {DataType, GraphBuilder} from './graphBuilder.js';
import {addLarkPass} from './lark/network.js';
import {arrangeLarkWeights} from './lark/weights.js';
import {parseSafetensors} from './safetensors.js';

const PCM_DIMS = ['sampleCount', CHANNEL_COUNT];
const PCM_MIN = -32768;
const PCM_MAX = 32767;
// Lark's 1e-10, for samples in 16-bit steps instead of -1 to 1.
const LEVEL_EPSILON = 1e-10 * PCM_MIN ** 2;

const addPcmInput = (graph, name, dims = PCM_DIMS) =>
  graph.addCast(graph.addInput(name, DataType.INT16, dims), DataType.FLOAT);

/**
 * Outputs both stems as 16-bit PCM. Whatever one stem cannot hold moves to the
 * other, so they add up to the mixture exactly, also on a clipped master.
 */
const addStemOutputs = (graph, mixture, estimatedVocals) => {
  const limits = [graph.addScalar(PCM_MIN), graph.addScalar(PCM_MAX)];
  const clip = value => graph.addNode('Clip', [value, ...limits]);
  const subtractFromMixture = value => graph.addNode('Sub', [mixture, value]);

  const rounded = clip(graph.addNode('Round', [estimatedVocals]));
  const instrumental = clip(subtractFromMixture(rounded));
  const vocals = subtractFromMixture(instrumental);
  Object.entries({instrumental, vocals}).forEach(([name, value]) => {
    graph.addNamedNode('Cast', [value], [name], {to: DataType.INT16});
    graph.addOutput(name, DataType.INT16, PCM_DIMS);
  });
};

/** `mixture` in, stems out; the vocals are the mean over `windowSizes`. */
const buildLarkGraph = (weightBytes, windowSizes) => {
  const graph = new GraphBuilder('lark');
  const weights = arrangeLarkWeights(parseSafetensors(weightBytes));
  const mixture = addPcmInput(graph, 'mixture');
  const level = graph.addNode('Sqrt', [
    graph.addNode('Add', [
      graph.addNode('ReduceMean', [graph.addNode('Mul', [mixture, mixture])]),
      graph.addScalar(LEVEL_EPSILON),
    ]),
  ]);
  const normalized = graph.addNode('Div', [mixture, level]);
  const passes = windowSizes.map(windowSize =>
    addLarkPass(graph, weights, normalized, windowSize),
  );
  const vocals = graph.addNode('Mul', [graph.addNode('Mean', passes), level]);
  addStemOutputs(graph, mixture, vocals);
  return graph.serialize();
};

/** The stems of the overlap between two chunks, from both chunks' vocals. */
const buildCrossfadeGraph = () => {
  const graph = new GraphBuilder('crossfade');
  const mixture = addPcmInput(graph, 'mixture');
  const outgoing = addPcmInput(graph, 'outgoingVocals');
  const incoming = addPcmInput(graph, 'incomingVocals');

  const sampleCount = graph.addCast(
    graph.addNode('Squeeze', [graph.addNode('Shape', [mixture], {end: 1})]),
    DataType.FLOAT,
  );
  const indices = graph.addNode('Range', [
    graph.addScalar(0),
    sampleCount,
    graph.addScalar(1),
  ]);
  const ramp = graph.addNode('Div', [
    graph.addReshape(indices, [-1, 1]),
    sampleCount,
  ]);
  const change = graph.addNode('Mul', [
    graph.addNode('Sub', [incoming, outgoing]),
    ramp,
  ]);
  addStemOutputs(graph, mixture, graph.addNode('Add', [outgoing, change]));
  return graph.serialize();
};

/** The peak and mean square of each row of `windows`, with 1 as full scale. */
const buildEnvelopeGraph = () => {
  const graph = new GraphBuilder('envelope');
  const windows = addPcmInput(graph, 'windows', ['windowCount', 'length']);
  const scaled = graph.addNode('Div', [windows, graph.addScalar(-PCM_MIN)]);
  const addReduction = (name, operator, input) => {
    graph.addNamedNode(operator, [input], [name], {axes: [1], keepdims: 0});
    graph.addOutput(name, DataType.FLOAT, ['windowCount']);
  };
  addReduction('peaks', 'ReduceMax', graph.addNode('Abs', [scaled]));
  addReduction('powers', 'ReduceMean', graph.addNode('Mul', [scaled, scaled]));
  return graph.serialize();
};

export const GRAPH_BUILDERS = {
  fast: weightBytes => buildLarkGraph(weightBytes, [4096]),
  hq: weightBytes => buildLarkGraph(weightBytes, [3584, 4096, 4608]),
  crossfade: buildCrossfadeGraph,
  envelope: buildEnvelopeGraph,
};
