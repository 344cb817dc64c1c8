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
import {
  addBandSplit,
  addBandSweep,
  addLstm,
  addMask,
  addResidual,
  addStandardization,
} from './layers.js';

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
export const addLarkPass = (graph, weights, samples, windowSize) => {
  const {bandCount, binCount, featureCount} = weights;
  const hopSize = windowSize / HOPS_PER_FRAME;
  const stft = createStft({windowSize, binCount, getBinScale: getSpectralTilt});
  const tiles = addFrameTiles(graph, samples, hopSize);

  const describeTiles = (value, ...dims) => ({
    value,
    dims: [TILE_FRAME_COUNT, ...dims],
  });
  const describeFeatures = value =>
    describeTiles(value, bandCount, featureCount);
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
        const features = addBandSplit(body, weights, spectrum);
        return [features, spectrum.real, spectrum.imaginary];
      },
    );

  // The LSTM's state is carried from tile to tile, so tiling changes no result.
  const addTimeLstm = (sweep, featureTiles, direction) => {
    const state = createZeroState(graph, [1, bandCount, sweep.hiddenSize]);
    const [, , hiddenTiles] = graph.addScan(
      {
        states: [state, state],
        inputs: [
          describeFeatures(featureTiles),
          describeTiles(tiles.frameMask),
        ],
        isReversed: direction === 'reverse',
      },
      (body, [hiddenState, cellState, features, frameMask]) => {
        const sequenceLengths = body.addNode('Expand', [
          body.addCast(body.addNode('ReduceSum', [frameMask]), DataType.INT32),
          body.addIntegers([bandCount]),
        ]);
        const input = addStandardization(body, weights, features);
        const [hidden, ...nextStates] = addLstm(body, sweep, input, direction, [
          sequenceLengths,
          hiddenState,
          cellState,
        ]);
        return [...nextStates, hidden];
      },
    );
    return describeTiles(hiddenTiles, ...state.dims);
  };

  const addBlock = (featureTiles, {overBands, overTime}) => {
    const [swept] = graph.addScan(
      {inputs: [describeFeatures(featureTiles)]},
      (body, [features]) => [addBandSweep(body, weights, overBands, features)],
    );
    const [output] = graph.addScan(
      {
        inputs: [
          describeFeatures(swept),
          addTimeLstm(overTime, swept, 'forward'),
          addTimeLstm(overTime, swept, 'reverse'),
        ],
      },
      (body, [features, ...directions]) => {
        const hidden = body.addNode('Concat', directions, {axis: 3});
        return [addResidual(body, overTime, features, hidden)];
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
        const mask = addMask(body, weights, features);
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
  return addSynthesis(weights.blocks.reduce(addBlock, inputFeatures), spectrum);
};
