/** Returns `acquire()`, which keeps the screen on until its result is called. */
export const createWakeLock = device => {
  let holderCount = 0;
  return () => {
    holderCount += 1;
    device.setKeepAwake(true);
    return () => {
      holderCount -= 1;
      device.setKeepAwake(holderCount > 0);
    };
  };
};
