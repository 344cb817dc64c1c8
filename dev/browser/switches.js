// What the panel can switch. The first value of each is its default.
export const SWITCHES = {
  memory: {label: 'Memory (MB)', values: ['6144', '4096', '3072']},
  battery: {label: 'Battery', values: ['full', 'low', 'low, charging']},
  network: {label: 'Network', values: ['online', 'offline']},
  microphone: {label: 'Microphone', values: ['browser', 'denied']},
  headphones: {label: 'Headphones', values: ['none', 'connected']},
  share: {label: 'Share sheet', values: ['downloads', 'fails']},
  lyrics: {
    label: 'Lyrics lookup',
    values: [
      'synced',
      'plain',
      'no match',
      'times out',
      'throws',
      ...(import.meta.env.LYRICS_ENDPOINT ? ['real'] : []),
    ],
  },
  billing: {
    label: 'Billing',
    values: ['succeeds', 'cancels', 'fails', 'expired', 'absent'],
  },
};

export const getSwitch = name =>
  localStorage.getItem(`switch.${name}`) ?? SWITCHES[name].values[0];

export const setSwitch = (name, value) => {
  localStorage.setItem(`switch.${name}`, value);
  window.dispatchEvent(new Event(`switch.${name}`));
};

export const subscribeToWindowEvents = (eventNames, listener) => {
  eventNames.forEach(name => window.addEventListener(name, listener));
  return () =>
    eventNames.forEach(name => window.removeEventListener(name, listener));
};
