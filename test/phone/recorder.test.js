import fs from 'node:fs';
import {setUpPhone} from './setUpPhone.js';

// MediaRecorder.OutputFormat.AAC_ADTS
const AAC_ADTS = 6;

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const startRecording = async phone => {
  const callbacks = {onProgress: jest.fn(), onFailure: jest.fn()};
  await phone.services.recorder.start('take', callbacks);
  return callbacks;
};

describe('on Android', () => {
  const phone = setUpPhone('android');
  const appendAudio = () =>
    fs.appendFileSync(`${phone.dataDirectory}/take`, 'a');
  const runSizeCheck = () => jest.runOnlyPendingTimersAsync();

  test('records ADTS with metering', async () => {
    await startRecording(phone);
    expect(phone.services.recorder.fileExtension).toBe('aac');
    expect(phone.sound.startRecorder).toHaveBeenCalledWith(
      `${phone.dataDirectory}/take`,
      expect.objectContaining({OutputFormatAndroid: AAC_ADTS}),
      true,
    );
  });

  test('onProgress receives the recorded length and the level', async () => {
    const {onProgress} = await startRecording(phone);
    phone.sound.listeners.onRecording({
      currentPosition: 60,
      currentMetering: -9,
    });
    expect(onProgress).toHaveBeenCalledWith({recordedMs: 60, levelDb: -9});
  });

  test('a growing file is no failure', async () => {
    const {onFailure} = await startRecording(phone);
    appendAudio();
    await runSizeCheck();
    appendAudio();
    await runSizeCheck();
    expect(onFailure).not.toHaveBeenCalled();
  });

  test('a file that stops growing calls onFailure once', async () => {
    const {onFailure} = await startRecording(phone);
    appendAudio();
    await jest.runAllTimersAsync();
    expect(onFailure).toHaveBeenCalledTimes(1);
  });

  test('onFailure is not called after stop', async () => {
    const {onFailure} = await startRecording(phone);
    await phone.services.recorder.stop();
    await jest.runAllTimersAsync();
    expect(onFailure).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  const phone = setUpPhone('ios');

  test('records CAF with the settings of the patched library', async () => {
    await startRecording(phone);
    expect(phone.services.recorder.fileExtension).toBe('caf');
    expect(phone.sound.startRecorder).toHaveBeenCalledWith(
      `${phone.dataDirectory}/take`,
      undefined,
      true,
    );
  });
});
