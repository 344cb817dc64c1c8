import {setUpPhone} from './setUpPhone.js';

jest.useFakeTimers();
const phone = setUpPhone('ios');

test('play opens the URI in the data directory', async () => {
  await phone.services.player.play('projects/1/vocals.wav');
  expect(phone.sound.startPlayer).toHaveBeenCalledWith(
    `${phone.dataDirectory}/projects/1/vocals.wav`,
  );
});

test('positions before the seek to startMs are not reported', async () => {
  const {listeners, seekToPlayer} = phone.sound;
  const onPosition = jest.fn();
  seekToPlayer.mockImplementation(async () =>
    listeners.onPlayback({currentPosition: 0}),
  );
  await phone.services.player.play('a.wav', {startMs: 5000, onPosition});
  listeners.onPlayback({currentPosition: 5060});
  expect(seekToPlayer).toHaveBeenCalledWith(5000);
  expect(onPosition.mock.calls).toEqual([[5060]]);
});

test('the end of the file calls onEnd', async () => {
  const onEnd = jest.fn();
  await phone.services.player.play('a.wav', {onEnd});
  phone.sound.listeners.onPlaybackEnd();
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('a queued end event of the replaced file is discarded', async () => {
  const {listeners, stopPlayer} = phone.sound;
  const onEnd = jest.fn();
  await phone.services.player.play('a.wav', {onEnd});
  stopPlayer.mockImplementation(async () => listeners.onPlaybackEnd());
  await phone.services.player.play('b.wav', {onEnd});
  expect(onEnd).not.toHaveBeenCalled();
});
