import {EngineError} from '../../engine/errors.js';
import {getSwitch} from './switches.js';

export const getFileUrl = uri =>
  `/data/${uri.split('/').map(encodeURIComponent).join('/')}`;

const pickFile = accept =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      hidden: true,
    });
    const finish = () => {
      const [file] = input.files;
      input.remove();
      resolve(file ? {fileName: file.name, sizeBytes: file.size, file} : null);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });

const stageFile = async ({file}) => {
  const response = await fetch('/staged-files', {method: 'POST', body: file});
  const {stagedUri, code, message} = await response.json();
  if (!response.ok) {
    throw new EngineError(code, message);
  }
  return stagedUri;
};

const downloadFile = async ({fileUri}) => {
  if (getSwitch('share') === 'fails') {
    throw new Error('The share sheet is switched to fail');
  }
  Object.assign(document.createElement('a'), {
    href: getFileUrl(fileUri),
    download: fileUri.split('/').at(-1),
  }).click();
  return true;
};

export const createBrowserFiles = () => ({
  pickSong: () => pickFile('.mp3,.m4a,.wav,.flac'),
  pickLyricsFile: () => pickFile('.lrc,.txt'),
  stageFile,
  shareFile: downloadFile,
  saveFile: downloadFile,
});
