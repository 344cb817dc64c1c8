import {SAMPLE_RATE} from '../../engine/media/pcm.js';

/** An init script that copies the left channel of Web Audio's output to `window.output`. */
export const installOutputCapture = () => {
  const workletSource = `registerProcessor('capture', class extends AudioWorkletProcessor {
    process([[samples]]) {
      this.port.postMessage(samples ?? new Float32Array(128));
      return true;
    }
  });`;
  const captureNodes = new WeakMap();
  const {connect} = AudioNode.prototype;
  window.output = [];

  const createCaptureNode = async context => {
    await context.audioWorklet.addModule(
      URL.createObjectURL(new Blob([workletSource], {type: 'text/javascript'})),
    );
    const node = new AudioWorkletNode(context, 'capture', {numberOfOutputs: 0});
    node.port.onmessage = event => window.output.push(...event.data);
    return node;
  };

  AudioNode.prototype.connect = function connectAndCapture(target) {
    const {context} = this;
    if (target === context.destination) {
      captureNodes.set(
        context,
        captureNodes.get(context) ?? createCaptureNode(context),
      );
      captureNodes.get(context).then(node => connect.call(this, node));
    }
    return connect.call(this, target);
  };
};

/** What plays from the first sound, through `action`, and for `seconds` after it. */
export const captureOutput = async ({page}, seconds, action) => {
  await page.waitForFunction(
    () => window.output.at(-1) && window.output.at(-4000),
  );
  await page.evaluate(() => window.output.splice(0).length);
  await action?.();
  const length =
    (await page.evaluate(() => window.output.length)) + seconds * SAMPLE_RATE;
  await page.waitForFunction(count => window.output.length >= count, length);
  return Float32Array.from(
    JSON.parse(
      await page.evaluate(
        count => JSON.stringify(window.output.slice(0, count)),
        length,
      ),
    ),
  );
};
