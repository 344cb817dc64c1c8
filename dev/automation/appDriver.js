/** Opens a phone-sized page and returns the actions of a user on it. */
export const createAppDriver = async (
  browser,
  {switches = {}, viewport = {width: 390, height: 844}, ...contextOptions} = {},
) => {
  const context = await browser.newContext({
    viewport,
    permissions: ['microphone'],
    ...contextOptions,
  });
  await context.addInitScript(initialSwitches => {
    // A machine without a network must not look like a phone in airplane mode.
    Object.defineProperty(navigator, 'onLine', {value: true});
    for (const [name, value] of Object.entries(initialSwitches)) {
      localStorage[`switch.${name}`] ??= value;
    }
  }, switches);
  const page = await context.newPage();

  const getControl = (name, role = 'button') =>
    page.getByRole(role, {name, exact: true}).last();
  const getText = text =>
    page.getByText(text, {exact: true}).filter({visible: true}).first();
  const tap = (name, role) => getControl(name, role).click();

  const pickFile = async (buttonName, file) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      tap(buttonName),
    ]);
    await chooser.setFiles(file);
  };

  return {
    page,
    getControl,
    getText,
    tap,
    pickFile,
    close: () => context.close(),

    setSwitch: (name, value) =>
      page.evaluate(
        ([key, text]) => {
          localStorage[key] = text;
          window.dispatchEvent(new Event(key));
        },
        [`switch.${name}`, value],
      ),

    /** Taps a slider at `fraction` of its width, less `inset` at each side. */
    tapSlider: async (name, fraction, inset = 0) => {
      const slider = getControl(name, 'slider');
      const {width, height} = await slider.boundingBox();
      await slider.click({
        position: {x: inset + fraction * (width - 2 * inset), y: height / 2},
      });
    },

    importSong: async file => {
      await pickFile(/^Import( song)?$/, file);
      await getControl('Separate').waitFor();
    },

    separate: async () => {
      await tap('Separate');
      await getControl('Sing').waitFor({timeout: 0});
    },

    /** From Sing; resolves once the backing has played for `seconds`. */
    record: async seconds => {
      await tap('Start recording');
      await getText(
        new RegExp(`^Recording 0:(0[${seconds}-9]|[1-5]\\d)`),
      ).waitFor();
    },

    download: async buttonName => {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        tap(buttonName),
      ]);
      return {
        fileName: download.suggestedFilename(),
        filePath: await download.path(),
      };
    },
  };
};
