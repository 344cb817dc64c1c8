/* global AudioWorkletProcessor, registerProcessor */
// About 58 ms: 20 render quanta of 128 samples, each written to both channels.
const BATCH_LENGTH = 20 * 128 * 2;

class PcmRecorder extends AudioWorkletProcessor {
  batch = new Int16Array(BATCH_LENGTH);
  length = 0;

  process([[samples = []]]) {
    for (const sample of samples) {
      const value = Math.round(Math.max(-1, Math.min(sample, 1)) * 32767);
      this.batch.fill(value, this.length, this.length + 2);
      this.length += 2;
    }
    if (this.length >= BATCH_LENGTH) {
      this.port.postMessage(this.batch);
      this.length = 0;
    }
    return true;
  }
}

registerProcessor('pcm-recorder', PcmRecorder);
