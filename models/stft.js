import {COLUMN_COUNT, createFourierMatrices} from './fourierMatrices.js';
import {CHANNEL_COUNT, TILE_FRAME_COUNT} from './frameTiles.js';
import {transposeMatrices} from './matrices.js';

const SPECTRUM_DIMS = [-1, TILE_FRAME_COUNT];
const ROW_LENGTH = CHANNEL_COUNT * TILE_FRAME_COUNT;

const createInterleavedHannWindow = windowSize =>
  Float32Array.from({length: windowSize * CHANNEL_COUNT}, (_, index) => {
    const sample = Math.floor(index / CHANNEL_COUNT);
    return 0.5 - 0.5 * Math.cos((2 * Math.PI * sample) / windowSize);
  });

/**
 * The STFT of one tile and its inverse. Frames are [frame, sample x channel]. A
 * spectrum is `{real, imaginary}`, each [bin x channel, frame], for the lowest
 * `binCount` bins, scaled by `getBinScale(bin)`.
 */
export const createStft = ({windowSize, binCount, getBinScale}) => {
  const {rowCount, residueCount, realRows, stageOne, createStageTwo} =
    createFourierMatrices(windowSize, binCount);
  const window = createInterleavedHannWindow(windowSize);
  const applyWindow = (graph, frames) =>
    graph.addNode('Mul', [frames, graph.addFloats([window.length], window)]);

  const addForward = (graph, frames) => {
    const residues = graph.addNode('MatMul', [
      graph.addTensor(stageOne),
      graph.addReshape(applyWindow(graph, frames), [
        TILE_FRAME_COUNT,
        rowCount,
        -1,
      ]),
    ]);
    const frameMinor = graph.addTranspose(
      graph.addReshape(residues, [TILE_FRAME_COUNT, -1]),
      [1, 0],
    );
    const rows = graph.addReshape(
      graph.addNode('MatMul', [
        graph.addTensor(createStageTwo(getBinScale)),
        graph.addReshape(frameMinor, [residueCount, -1, ROW_LENGTH]),
      ]),
      [-1, ROW_LENGTH],
    );
    const gatherRows = indices =>
      graph.addReshape(
        graph.addNode('Gather', [rows, graph.addIntegers(indices)]),
        SPECTRUM_DIMS,
      );
    return {
      real: gatherRows(realRows),
      imaginary: gatherRows(realRows.map(row => row + 1)),
    };
  };

  const addInverse = (graph, {real, imaginary}) => {
    // Every bin above 0 also stands for its conjugate.
    const stageTwo = createStageTwo(
      bin => (bin === 0 ? 1 : 2) / windowSize / getBinScale(bin),
    );
    // Rows without a bin have zero coefficients, so any source index will do.
    const sourceRows = new Array(residueCount * stageTwo.dims[1]).fill(0);
    realRows.forEach((row, bin) => {
      sourceRows[row] = bin;
      sourceRows[row + 1] = binCount + bin;
    });

    const parts = graph.addNode('Concat', [real, imaginary], {axis: 0});
    const rows = graph.addNode('Gather', [
      graph.addReshape(parts, [-1, ROW_LENGTH]),
      graph.addIntegers(sourceRows, [residueCount, stageTwo.dims[1]]),
    ]);
    const frameMinor = graph.addNode('MatMul', [
      graph.addTensor(transposeMatrices(stageTwo)),
      rows,
    ]);
    const residues = graph.addTranspose(
      graph.addReshape(frameMinor, SPECTRUM_DIMS),
      [1, 0],
    );
    const frames = graph.addNode('MatMul', [
      graph.addTensor(transposeMatrices(stageOne)),
      graph.addReshape(residues, [
        TILE_FRAME_COUNT,
        -1,
        COLUMN_COUNT * CHANNEL_COUNT,
      ]),
    ]);
    return applyWindow(graph, graph.addReshape(frames, [TILE_FRAME_COUNT, -1]));
  };

  return {window, addForward, addInverse};
};
