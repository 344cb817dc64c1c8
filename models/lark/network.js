import {
  addFrameTiles,
  addSignalFromHops,
  addTileFrames,
  addTileOverlapAdd,
  CHANNEL_COUNT,
  HOPS_PER_FRAME,
  TILE_FRAME_COUNT,
} from '../frameTiles.js';
import {DataType} from '../graphBuilder.js';
import {createStft} from '../stft.js';

// Lark was trained on spectra with music's 3 dB per octave slope removed.
const getSpectralTilt = bin => Math.sqrt((bin + 8) / 100) / 64;

const createZeroState = (graph, dims) => ({
  value: graph.addNode('ConstantOfShape', [graph.addIntegers(dims)]),
  dims,
});

const addComplexProduct = (graph, left, right) => {
  const multiply = (first, second) => graph.addNode('Mul', [first, second]);
  return {
    real: graph.addNode('Sub', [
      multiply(left.real, right.real),
      multiply(left.imaginary, right.imaginary),
    ]),
    imaginary: graph.addNode('Add', [
      multiply(left.real, right.imaginary),
      multiply(left.imaginary, right.real),
    ]),
  };
};

/**
 * Adds one pass of Lark at `windowSize`, from `samples` [sampleCount, 2] of unit
 * RMS to their vocals. Each stage is a Scan over tiles of frames.
 */
export const addLarkPass = (graph, layers, samples, windowSize) => {
  const {bandCount, binCount, depth, featureCount, hiddenSize} = layers.sizes;
  const hopSize = windowSize / HOPS_PER_FRAME;
  const stft = createStft({windowSize, binCount, getBinScale: getSpectralTilt});
  const tiles = addFrameTiles(graph, samples, hopSize);

  const describeTiles = (value, ...dims) => ({
    value,
    dims: [TILE_FRAME_COUNT, ...dims],
  });
  const describeFeatures = value =>
    describeTiles(value, bandCount, featureCount);
  const describeHidden = value =>
    describeTiles(value, 1, bandCount, hiddenSize);
  const describeSpectrum = value => ({
    value,
    dims: [binCount * CHANNEL_COUNT, TILE_FRAME_COUNT],
  });

  const addAnalysis = () =>
    graph.addScan(
      {
        inputs: [
          {...describeTiles(tiles.frameIndices), dataType: DataType.INT64},
        ],
      },
      (body, [frameIndices]) => {
        const frames = addTileFrames(body, tiles.hops, frameIndices);
        const spectrum = stft.addForward(body, frames);
        const features = layers.addBandSplit(body, spectrum);
        return [features, spectrum.real, spectrum.imaginary];
      },
    );

  // The LSTM's state is carried from tile to tile, so tiling changes no result.
  const addTimeLstm = (name, normalized, direction) => {
    const state = createZeroState(graph, [1, bandCount, hiddenSize]);
    const [, , hiddenTiles] = graph.addScan(
      {
        states: [state, state],
        inputs: [describeFeatures(normalized), describeTiles(tiles.frameMask)],
        isReversed: direction === 'reverse',
      },
      (body, [hiddenState, cellState, input, frameMask]) => {
        const sequenceLengths = body.addNode('Expand', [
          body.addCast(body.addNode('ReduceSum', [frameMask]), DataType.INT32),
          body.addIntegers([bandCount]),
        ]);
        const [hidden, ...nextStates] = layers.addLstm(
          body,
          name,
          input,
          direction,
          [sequenceLengths, hiddenState, cellState],
        );
        return [...nextStates, hidden];
      },
    );
    return hiddenTiles;
  };

  const addBlock = (input, blockIndex) => {
    const timeName = `over_time.${blockIndex}`;
    const [swept, normalized] = graph.addScan(
      {inputs: [describeFeatures(input)]},
      (body, [features]) => {
        const bandName = `over_bands.${blockIndex}`;
        const result = layers.addBandSweep(body, bandName, features);
        return [result, layers.addLayerNorm(body, `${timeName}.norm`, result)];
      },
    );
    const [output] = graph.addScan(
      {
        inputs: [
          describeFeatures(swept),
          describeHidden(addTimeLstm(timeName, normalized, 'forward')),
          describeHidden(addTimeLstm(timeName, normalized, 'reverse')),
        ],
      },
      (body, [features, ...directions]) => {
        const hidden = body.addNode('Concat', directions, {axis: 3});
        return [layers.addResidual(body, timeName, features, hidden)];
      },
    );
    return output;
  };

  const addSynthesis = (featureTiles, spectrumTiles) => {
    const hopLength = hopSize * CHANNEL_COUNT;
    const [lastHops, hopTiles] = graph.addScan(
      {
        states: [createZeroState(graph, [HOPS_PER_FRAME - 1, hopLength])],
        inputs: [
          describeFeatures(featureTiles),
          describeTiles(tiles.frameMask),
          ...spectrumTiles.map(describeSpectrum),
        ],
      },
      (body, [pendingHops, features, frameMask, real, imaginary]) => {
        const mask = layers.addMask(body, features);
        const vocals = addComplexProduct(body, mask, {real, imaginary});
        const frames = body.addNode('Mul', [
          stft.addInverse(body, vocals),
          body.addReshape(frameMask, [-1, 1]),
        ]);
        return addTileOverlapAdd(body, frames, pendingHops);
      },
    );
    const hops = graph.addNode(
      'Concat',
      [graph.addReshape(hopTiles, [-1, hopLength]), lastHops],
      {axis: 0},
    );
    return addSignalFromHops(graph, hops, tiles, stft.window);
  };

  const [inputFeatures, ...spectrum] = addAnalysis();
  let features = inputFeatures;
  for (let blockIndex = 0; blockIndex < depth; blockIndex += 1) {
    features = addBlock(features, blockIndex);
  }
  return addSynthesis(features, spectrum);
};
