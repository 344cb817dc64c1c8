import {setUpPhone} from './setUpPhone.js';

const subscribe = phone => {
  const listener = jest.fn();
  const unsubscribe =
    phone.services.device.subscribeToAudioInterruptions(listener);
  return {listener, unsubscribe};
};

describe('on iOS', () => {
  const phone = setUpPhone('ios');

  test.each([
    ['interruption', {type: 'began'}, 1],
    ['interruption', {type: 'ended'}, 0],
    ['routeChange', {reason: 'OldDeviceUnavailable'}, 1],
    ['routeChange', {reason: 'CategoryChange'}, 0],
    ['playbackNotificationPause', {}, 1],
  ])('%s %j calls the listener %i times', (name, event, callCount) => {
    const {listener} = subscribe(phone);
    phone.audioApi.events[name].emit(event);
    expect(listener).toHaveBeenCalledTimes(callCount);
  });

  test('unsubscribing stops the calls', () => {
    const {listener, unsubscribe} = subscribe(phone);
    unsubscribe();
    phone.audioApi.events.interruption.emit({type: 'began'});
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const phone = setUpPhone('android');

  test('removing headphones calls the listener', () => {
    const {listener} = subscribe(phone);
    phone.noisyAudioEvents.emit();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});
