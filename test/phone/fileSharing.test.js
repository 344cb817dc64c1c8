import {fileURLToPath} from 'node:url';
import {PLATFORMS, setUpPhone} from './setUpPhone.js';

const FILE_NAME = '100% #1? 🎤.mp3';
const EXPORT = {fileUri: `exports/${FILE_NAME}`, mimeType: 'audio/mpeg'};

describe.each(PLATFORMS)('on %s', platform => {
  const phone = setUpPhone(platform);
  const getExportPath = () => `${phone.dataDirectory}/${EXPORT.fileUri}`;
  let picker;
  let showSaveDialog;
  beforeEach(() => {
    picker = phone.nativeModules.RNDocumentPicker;
    picker.writeDocuments.mockResolvedValue([{uri: 'saved', error: null}]);
    showSaveDialog =
      platform === 'android' ? picker.saveDocument : picker.writeDocuments;
  });

  test('shareFile passes a URL that decodes to the path', async () => {
    const {open} = phone.nativeModules.RNShare;
    open.mockResolvedValue({success: true});
    await phone.services.files.shareFile(EXPORT);
    const [{url, urls}] = open.mock.lastCall;
    expect(fileURLToPath(url ?? urls[0])).toBe(getExportPath());
  });

  test('dismissing the share sheet is no error', async () => {
    phone.nativeModules.RNShare.open.mockResolvedValue({success: false});
    await expect(
      phone.services.files.shareFile(EXPORT),
    ).resolves.toBeUndefined();
  });

  test('saveFile saves a copy under the name of the export', async () => {
    expect(await phone.services.files.saveFile(EXPORT)).toBe(true);
    const [options] = showSaveDialog.mock.lastCall;
    expect(options).toMatchObject({copy: true, fileName: FILE_NAME});
    expect(fileURLToPath(options.sourceUris[0])).toBe(getExportPath());
  });

  test('saveFile resolves false when dismissed', async () => {
    showSaveDialog.mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await phone.services.files.saveFile(EXPORT)).toBe(false);
  });

  test('saveFile rejects when the result holds an error', async () => {
    picker.writeDocuments.mockResolvedValue([{error: 'No output stream'}]);
    const promise = phone.services.files.saveFile(EXPORT);
    await expect(promise).rejects.toThrow('No output stream');
  });
});
