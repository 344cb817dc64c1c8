import {
  BYTES_PER_SAMPLE,
  convertSamplesToMs,
  countSamples,
  getPcmBytes,
  SAMPLE_RATE,
} from '../../engine/media/pcm.js';
import {
  createWavHeader,
  WAV_HEADER_BYTES,
} from '../../engine/media/wavHeader.js';

// The header claims more than any take, so a killed recording reads to its end.
const OPEN_ENDED_SAMPLE_COUNT = 10 ** 9;
const UNPROCESSED_AUDIO = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

const measurePeakDb = pcm => 20 * Math.log10(Math.max(1, ...pcm) / 32768);

export const createBrowserRecorder = host => {
  let stopRecording = null;

  const start = async (uri, {onProgress, onFailure}) => {
    await host.writeRecording(uri, 0, createWavHeader(OPEN_ENDED_SAMPLE_COUNT));
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: UNPROCESSED_AUDIO,
    });
    const context = new AudioContext({sampleRate: SAMPLE_RATE});
    await context.audioWorklet.addModule(
      new URL('recorderWorklet.js', import.meta.url),
    );
    const node = new AudioWorkletNode(context, 'pcm-recorder', {
      numberOfOutputs: 0,
      channelCount: 1,
      channelCountMode: 'explicit',
    });

    let sampleCount = 0;
    let writing = Promise.resolve();
    node.port.onmessage = ({data: pcm}) => {
      const position = WAV_HEADER_BYTES + sampleCount * BYTES_PER_SAMPLE;
      writing = writing
        .then(() => host.writeRecording(uri, position, getPcmBytes(pcm)))
        .catch(() => {
          onFailure();
        });
      sampleCount += countSamples(pcm);
      onProgress({
        recordedMs: convertSamplesToMs(sampleCount),
        levelDb: measurePeakDb(pcm),
      });
    };
    const [track] = stream.getTracks();
    track.onended = onFailure;
    context.createMediaStreamSource(stream).connect(node);

    stopRecording = async () => {
      node.port.onmessage = null;
      track.stop();
      await Promise.all([context.close(), writing]);
      await host.writeRecording(uri, 0, createWavHeader(sampleCount));
    };
  };

  return {fileExtension: 'wav', start, stop: () => stopRecording()};
};
