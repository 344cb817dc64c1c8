import fs from 'node:fs';

const QUIET_ARGS = ['-nostdin', '-v', 'error'];
const TONE_ARGS = [...QUIET_ARGS, '-f', 'lavfi', '-i', 'sine', '-t', '2'];
const UNBOUNDED_ARGS = [
  ...QUIET_ARGS,
  ...['-re', '-f', 'lavfi', '-i', 'sine', '-f', 'null', '-'],
];

export const describeToolContract = context => {
  const {resolvePath} = context;
  const runTool = (...args) => context.runtime.runTool(...args);
  const writeTone = options =>
    runTool('ffmpeg', [...TONE_ARGS, resolvePath('a tone.wav')], options);

  test('ffmpeg writes its output and exits with 0', async () => {
    expect(await writeTone()).toMatchObject({exitCode: 0});
    expect(fs.statSync(resolvePath('a tone.wav')).size).toBeGreaterThan(176400);
  });

  test('ffprobe passes its result in a file', async () => {
    await writeTone();
    await runTool('ffprobe', [
      ...['-show_format', '-of', 'json', '-o', resolvePath('probe.json')],
      resolvePath('a tone.wav'),
    ]);
    const {format} = JSON.parse(fs.readFileSync(resolvePath('probe.json')));
    expect(Number(format.duration)).toBe(2);
  });

  test('a failure resolves with its exit code and log', async () => {
    const args = [...QUIET_ARGS, '-i', resolvePath('missing.wav')];
    const {exitCode, log} = await runTool('ffmpeg', args);
    expect(exitCode).not.toBe(0);
    expect(log).toContain('No such file or directory');
  });

  test('onProgress reports the output position in milliseconds', async () => {
    const onProgress = jest.fn();
    await writeTone({onProgress});
    expect(onProgress).toHaveBeenLastCalledWith(expect.closeTo(2000, -2));
  });

  test('an abort stops a running tool', async () => {
    const controller = new AbortController();
    const {exitCode} = await runTool('ffmpeg', UNBOUNDED_ARGS, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    expect(exitCode).not.toBe(0);
  });

  test('an abort stops a tool that has not started yet', async () => {
    const controller = new AbortController();
    const run = runTool('ffmpeg', UNBOUNDED_ARGS, {signal: controller.signal});
    controller.abort();
    expect((await run).exitCode).not.toBe(0);
  });

  test('a signal that is already aborted stops the tool', async () => {
    const signal = AbortSignal.abort();
    const {exitCode} = await runTool('ffmpeg', UNBOUNDED_ARGS, {signal});
    expect(exitCode).not.toBe(0);
  });

  test('a run completes while another is running', async () => {
    const controller = new AbortController();
    const run = runTool('ffmpeg', UNBOUNDED_ARGS, {signal: controller.signal});
    const {exitCode} = await writeTone();
    controller.abort();
    await run;
    expect(exitCode).toBe(0);
  });
};
