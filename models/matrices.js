/** Swaps the last two axes of a `{dims, values}` tensor. */
export const transposeMatrices = ({dims, values}) => {
  const [rowCount, columnCount] = dims.slice(-2);
  const transposed = new Float32Array(values.length);
  for (let start = 0; start < values.length; start += rowCount * columnCount) {
    for (let row = 0; row < rowCount; row += 1) {
      for (let column = 0; column < columnCount; column += 1) {
        transposed[start + column * rowCount + row] =
          values[start + row * columnCount + column];
      }
    }
  }
  return {
    dims: [...dims.slice(0, -2), columnCount, rowCount],
    values: transposed,
  };
};
