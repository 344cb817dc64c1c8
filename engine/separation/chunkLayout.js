// 10.4 s. With the frame that centring adds, this fills the model's tiles of 32
// frames exactly, so no time is spent on padding.
export const CHUNK_SAMPLE_COUNT = 447 * 1024;
// 0.28 s, crossfaded. Overlap is computed twice, so it is kept short.
export const OVERLAP_SAMPLE_COUNT = 12 * 1024;
export const STRIDE_SAMPLE_COUNT = CHUNK_SAMPLE_COUNT - OVERLAP_SAMPLE_COUNT;
