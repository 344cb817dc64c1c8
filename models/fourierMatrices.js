// A real DFT of size N = 64 x rowCount as two matrix products, which ONNX
// Runtime runs several times faster than its DFT operator.
//
// Sample n is (row, column) = (n / 64, n % 64). Stage one transforms each column
// over its rows. Its result depends only on bin % rowCount, and a real input
// makes residues r and rowCount - r conjugate, so half of them suffice. Stage
// two has one matrix per residue, which sums the columns into that residue's
// bins. The inverse transform is the transpose of both stages.
export const COLUMN_COUNT = 64;

const createStageOne = (rowCount, residueCount) => {
  const values = new Float32Array(residueCount * 2 * rowCount);
  for (let residue = 0; residue < residueCount; residue += 1) {
    for (let row = 0; row < rowCount; row += 1) {
      const angle = (2 * Math.PI * residue * row) / rowCount;
      values[2 * residue * rowCount + row] = Math.cos(angle);
      values[(2 * residue + 1) * rowCount + row] = -Math.sin(angle);
    }
  }
  return {dims: [residueCount * 2, rowCount], values};
};

/** Gives each bin its residue and its index among that residue's bins. */
const assignBins = (binCount, rowCount, residueCount) => {
  const binCounts = new Array(residueCount).fill(0);
  const assignments = Array.from({length: binCount}, (_, bin) => {
    const remainder = bin % rowCount;
    const isConjugate = remainder >= residueCount;
    const residue = isConjugate ? rowCount - remainder : remainder;
    binCounts[residue] += 1;
    return {residue, isConjugate, index: binCounts[residue] - 1};
  });
  return {assignments, binsPerResidue: Math.max(...binCounts)};
};

/**
 * `realRows[bin]` is the stage-two output row of the bin's real part; the
 * imaginary part is the next row. `createStageTwo` scales each bin by
 * `getBinScale(bin)`.
 */
export const createFourierMatrices = (windowSize, binCount) => {
  const rowCount = windowSize / COLUMN_COUNT;
  const residueCount = rowCount / 2 + 1;
  const {assignments, binsPerResidue} = assignBins(
    binCount,
    rowCount,
    residueCount,
  );
  const realRows = assignments.map(
    ({residue, index}) => 2 * (residue * binsPerResidue + index),
  );

  const createStageTwo = getBinScale => {
    const rowLength = 2 * COLUMN_COUNT;
    const dims = [residueCount, 2 * binsPerResidue, rowLength];
    const values = new Float32Array(dims[0] * dims[1] * rowLength);
    assignments.forEach(({isConjugate}, bin) => {
      const sign = isConjugate ? -1 : 1;
      const scale = getBinScale(bin);
      for (let column = 0; column < COLUMN_COUNT; column += 1) {
        const angle = (2 * Math.PI * bin * column) / windowSize;
        const cosine = scale * Math.cos(angle);
        const sine = scale * Math.sin(angle);
        const offset = realRows[bin] * rowLength + column;
        values[offset] = cosine;
        values[offset + COLUMN_COUNT] = sign * sine;
        values[offset + rowLength] = -sine;
        values[offset + rowLength + COLUMN_COUNT] = sign * cosine;
      }
    });
    return {dims, values};
  };

  return {
    rowCount,
    residueCount,
    realRows,
    stageOne: createStageOne(rowCount, residueCount),
    createStageTwo,
  };
};
