import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {readAudio, writeAudio} from '../../dev/automation/audioFiles.js';
import {getPcmBytes} from '../../engine/media/pcm.js';
import {createWavHeader} from '../../engine/media/wavHeader.js';
import {createWorkspace} from './workspace.js';

const {floor, round} = Math;

export const writeStem = (filePath, samples) => {
  const pcm = new Int16Array(2 * samples.length).map((_, index) =>
    round(samples[floor(index / 2)] * 32767),
  );
  fs.writeFileSync(
    filePath,
    Buffer.concat([createWavHeader(samples.length), getPcmBytes(pcm)]),
  );
};

/** A workspace with `music` as a stem and `voice` as a take. Music defaults to silence. */
export const createMixWorkspace = ({voice, music = voice.map(() => 0)}) => {
  const workspace = createWorkspace();
  writeStem(workspace.resolve('stem.wav'), music);
  if (voice) {
    writeAudio(workspace.resolve('take.wav'), [voice]);
  }

  const exportFile = async (overrides = {}, options) => {
    const {format = 'wav', title = 'Song'} = overrides;
    const request = {
      projectId: 'song',
      exportId: randomUUID(),
      stemUri: 'stem.wav',
      voiceUri: voice && 'take.wav',
      format,
      quality: 'high',
      name: {title, label: 'Karaoke', extension: format},
      tags: {title, artist: 'Band'},
      ...overrides,
    };
    return workspace.resolve(
      (await workspace.engine.renderExport(request, options)).fileUri,
    );
  };
  return {
    ...workspace,
    exportFile,
    renderChannels: async overrides => readAudio(await exportFile(overrides)),
  };
};

/** The left channel of an export of `signals`. */
export const renderLeft = async (signals, overrides) =>
  (await createMixWorkspace(signals).renderChannels(overrides))[0];
