import {BYTES_PER_SAMPLE, CHANNEL_COUNT, SAMPLE_RATE} from './pcm.js';

export const WAV_HEADER_BYTES = 80;

const UINT32_MAX = 0xffffffff;
const PCM_FORMAT_TAG = 1;

/**
 * A header of constant length: its JUNK chunk becomes RF64's ds64 chunk when
 * the sizes exceed 32 bits (EBU Tech 3306), so the samples never move.
 */
export const createWavHeader = sampleCount => {
  const dataBytes = sampleCount * BYTES_PER_SAMPLE;
  const riffBytes = dataBytes + WAV_HEADER_BYTES - 8;
  const isRf64 = riffBytes >= UINT32_MAX;

  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const setId = (offset, id) =>
    header.set(new TextEncoder().encode(id), offset);
  const setUint16 = (offset, value) => view.setUint16(offset, value, true);
  const setUint32 = (offset, value) => view.setUint32(offset, value, true);
  const setUint64 = (offset, value) => {
    setUint32(offset, value % 2 ** 32);
    setUint32(offset + 4, Math.floor(value / 2 ** 32));
  };

  setId(0, isRf64 ? 'RF64' : 'RIFF');
  setUint32(4, isRf64 ? UINT32_MAX : riffBytes);
  setId(8, 'WAVE');

  setId(12, isRf64 ? 'ds64' : 'JUNK');
  setUint32(16, 28);
  if (isRf64) {
    setUint64(20, riffBytes);
    setUint64(28, dataBytes);
    setUint64(36, sampleCount);
  }

  setId(48, 'fmt ');
  setUint32(52, 16);
  setUint16(56, PCM_FORMAT_TAG);
  setUint16(58, CHANNEL_COUNT);
  setUint32(60, SAMPLE_RATE);
  setUint32(64, SAMPLE_RATE * BYTES_PER_SAMPLE);
  setUint16(68, BYTES_PER_SAMPLE);
  setUint16(70, 16);

  setId(72, 'data');
  setUint32(76, isRf64 ? UINT32_MAX : dataBytes);
  return header;
};
