export const createEventSource = () => {
  const listeners = new Set();
  return {
    subscribe: listener => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    },
    emit: event => listeners.forEach(listener => listener(event)),
  };
};
