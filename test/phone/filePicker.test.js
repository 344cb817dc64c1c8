import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {pathToFileURL} from 'node:url';
import {setUpPhone} from './setUpPhone.js';

const DOCUMENT = {
  name: '../100% #1.mp3',
  size: 4,
  nativeType: 'audio/mpeg',
  uri: 'content://a/1%3A2',
};

describe('on Android', () => {
  const phone = setUpPhone('android');
  let picker;
  beforeEach(() => {
    picker = phone.nativeModules.RNDocumentPicker;
    picker.pick.mockResolvedValue([{...DOCUMENT}]);
  });

  // The library resolves after a failure too, and leaves the partial copy.
  const stageSong = async copyError => {
    picker.keepLocalCopy.mockImplementation(async ({files: [{fileName}]}) => {
      const directory = `${phone.cachesDirectory}/${randomUUID()}`;
      fs.mkdirSync(directory);
      fs.writeFileSync(`${directory}/${fileName}`, 'song');
      const localUri = pathToFileURL(`${directory}/${fileName}`).href;
      return [
        copyError
          ? {status: 'error', copyError}
          : {status: 'success', localUri},
      ];
    });
    const {files} = phone.services;
    return files.stageFile(await files.pickSong());
  };

  test.each(['pickSong', 'pickLyricsFile'])(
    '%s describes the file',
    async method => {
      expect(await phone.services.files[method]()).toMatchObject({
        fileName: DOCUMENT.name,
        sizeBytes: 4,
      });
    },
  );

  test('dismissing the picker resolves null', async () => {
    picker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await phone.services.files.pickSong()).toBeNull();
  });

  test('another picker failure rejects', async () => {
    const error = {code: 'UNABLE_TO_OPEN_FILE_TYPE'};
    picker.pick.mockRejectedValue(error);
    await expect(phone.services.files.pickSong()).rejects.toBe(error);
  });

  test('stageFile copies the file to tmp/ under a random id', async () => {
    const uri = await stageSong();
    expect(uri).toMatch(/^tmp\/[\da-f-]+$/);
    expect(fs.readFileSync(`${phone.dataDirectory}/${uri}`, 'utf8')).toBe(
      'song',
    );
  });

  test('stageFile passes the picked URI unchanged', async () => {
    await stageSong();
    const [{files}] = picker.keepLocalCopy.mock.lastCall;
    expect(files[0].uri).toBe(DOCUMENT.uri);
  });

  test.each([
    ['write failed: ENOSPC (No space left on device)', 'storage'],
    ['No data was copied to the destination file', 'decode'],
  ])('the copy error "%s" has the code %s', async (copyError, code) => {
    await expect(stageSong(copyError)).rejects.toMatchObject({code});
  });

  test('a failed copy leaves nothing behind', async () => {
    await expect(stageSong('Read failed')).rejects.toThrow('Read failed');
    expect(fs.readdirSync(phone.cachesDirectory)).toEqual([]);
    expect(fs.readdirSync(`${phone.dataDirectory}/tmp`)).toEqual([]);
  });

  test('stageFile removes only its own cache directory', async () => {
    const otherName = randomUUID();
    fs.mkdirSync(`${phone.cachesDirectory}/${otherName}/a`, {recursive: true});
    await stageSong();
    expect(fs.readdirSync(phone.cachesDirectory)).toEqual([otherName]);
  });
});

describe('on iOS', () => {
  const phone = setUpPhone('ios');

  test('pickSong offers all audio for a format without a type', async () => {
    const picker = phone.nativeModules.RNDocumentPicker;
    picker.pick.mockResolvedValue([{...DOCUMENT}]);
    picker.isKnownType.mockImplementation((kind, extension) => ({
      UTType: extension === 'flac' ? null : `type.${extension}`,
    }));
    await phone.services.files.pickSong();
    const [{type}] = picker.pick.mock.lastCall;
    expect(type).toEqual(['type.mp3', 'type.m4a', 'type.wav', 'public.audio']);
  });
});
