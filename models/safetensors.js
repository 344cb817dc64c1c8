import {Float16Array} from '@petamoriken/float16';

const HEADER_LENGTH_BYTES = 8;
// A table of all 65,536 values; converting each weight would take seconds.
const FLOAT16_VALUES = Float32Array.from(
  new Float16Array(
    Uint16Array.from({length: 2 ** 16}, (_, bits) => bits).buffer,
  ),
);
const VALUE_READERS = {
  F16: (view, index) => FLOAT16_VALUES[view.getUint16(2 * index, true)],
  F32: (view, index) => view.getFloat32(4 * index, true),
};

/** Maps each tensor's name to `{dims, values}`, with float32 values. */
export const parseSafetensors = fileBytes => {
  const dataStart = HEADER_LENGTH_BYTES + Number(fileBytes.readBigUInt64LE(0));
  const header = JSON.parse(
    fileBytes.toString('utf8', HEADER_LENGTH_BYTES, dataStart),
  );
  delete header.__metadata__;

  const readTensor = (name, {dtype, shape, data_offsets: [start]}) => {
    const readValue = VALUE_READERS[dtype];
    if (!readValue) {
      throw new Error(`Tensor ${name} has dtype ${dtype}; use F16 or F32`);
    }
    const view = new DataView(
      fileBytes.buffer,
      fileBytes.byteOffset + dataStart + start,
    );
    const values = new Float32Array(
      shape.reduce((count, size) => count * size, 1),
    );
    return {
      dims: shape,
      values: values.map((_, index) => readValue(view, index)),
    };
  };
  return Object.fromEntries(
    Object.entries(header).map(([name, entry]) => [
      name,
      readTensor(name, entry),
    ]),
  );
};
