const TIMEOUT_MS = 30000;
const POLL_INTERVAL_MS = 20;

/** Resolves the first truthy result of `getValue`. */
export const waitUntil = async getValue => {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${getValue}`);
};
