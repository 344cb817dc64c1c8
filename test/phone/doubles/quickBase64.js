/** The native module of react-native-quick-base64. */
export const quickBase64 = {
  base64FromArrayBuffer: buffer => Buffer.from(buffer).toString('base64'),
  base64ToArrayBuffer: base64 =>
    new Uint8Array(Buffer.from(base64, 'base64')).buffer,
};
