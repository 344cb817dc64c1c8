import {DataType} from './graphBuilder.js';

const HEADER_LENGTH_BYTES = 8;
const DATA_TYPES = {F16: DataType.FLOAT16, F32: DataType.FLOAT};

/** Maps each tensor's name to `{dataType, dims, bytes}`. */
export const parseSafetensors = fileBytes => {
  const dataStart = HEADER_LENGTH_BYTES + Number(fileBytes.readBigUInt64LE(0));
  const header = JSON.parse(
    fileBytes.toString('utf8', HEADER_LENGTH_BYTES, dataStart),
  );
  delete header.__metadata__;

  const data = fileBytes.subarray(dataStart);
  return Object.fromEntries(
    Object.entries(header).map(([name, {dtype, shape, data_offsets}]) => {
      if (!DATA_TYPES[dtype]) {
        throw new Error(`Tensor ${name} has dtype ${dtype}; use F16 or F32`);
      }
      const bytes = new Uint8Array(data.subarray(...data_offsets));
      return [name, {dataType: DATA_TYPES[dtype], dims: shape, bytes}];
    }),
  );
};
