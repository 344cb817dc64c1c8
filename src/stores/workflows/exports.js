import {EXPORT_SOURCE_TEXTS} from '../../constants/messages';
import {showInterstitialSafely} from '../../services/adService';
import {describeExportFile} from '../../services/fileService';
import {CodedError} from '../../utils/codedError';
import {requiresPro} from '../../utils/exportRules';
import {getVoiceDelayMs} from '../../utils/takeRules';
import {
  selectCanShowAds,
  selectIsPro,
  selectProject,
  selectTake,
} from '../selectors';
import {
  addExport,
  createExportId,
  createExportItem,
  removeExport,
} from '../slices/exports';
import {saveChange} from './records';

const describeAudio = ({sourceKind, usesSongSetup}, project, take) => {
  if (sourceKind === 'vocals') {
    return {stemUri: project.vocalsUri};
  }
  const stemUri = project.instrumentalUri;
  if (sourceKind === 'instrumental') {
    const {semitones, tempo} = project;
    return usesSongSetup ? {stemUri, semitones, tempo} : {stemUri};
  }
  return {
    stemUri,
    semitones: take.semitones,
    tempo: take.tempo,
    voiceUri: take.audioUri,
    preset: take.preset,
    voiceGain: take.voiceGain,
    musicGain: take.musicGain,
    voiceDelayMs: getVoiceDelayMs(take),
    startMs: take.trimStartMs,
    endMs: take.trimEndMs,
  };
};

export const deleteExport =
  ({id, projectId}) =>
  async (dispatch, getState, {engine}) => {
    await engine.deleteExport({projectId, exportId: id});
    await dispatch(saveChange(removeExport(id)));
  };

/** Renders and records an export. `options` are `{onProgress, signal}`. */
export const createExport =
  (request, options) =>
  async (dispatch, getState, {engine}) => {
    const {projectId, sourceKind, format, quality} = request;
    if (requiresPro(quality) && !selectIsPro(getState())) {
      throw new CodedError('proRequired', `Quality ${quality} requires Pro`);
    }
    const project = selectProject(getState(), projectId);
    const take =
      sourceKind === 'mix' ? selectTake(getState(), request.takeId) : null;
    const {title, artist} = project;
    const id = createExportId(request);

    const file = await engine.renderExport(
      {
        ...describeAudio(request, project, take),
        projectId,
        exportId: id,
        format,
        quality,
        name: {
          title,
          label: EXPORT_SOURCE_TEXTS[sourceKind].fileLabel,
          extension: format,
        },
        tags: {title, artist},
      },
      options,
    );
    const item = createExportItem({...file, id, projectId, takeId: take?.id});
    try {
      await dispatch(saveChange(addExport(item)));
    } catch (error) {
      await dispatch(deleteExport(item));
      throw error;
    }
    return item;
  };

/** Follows a new export with at most one ad, then the share sheet. */
export const deliverExport =
  item =>
  async (dispatch, getState, {ads, files}) => {
    if (selectCanShowAds(getState())) {
      await showInterstitialSafely(ads);
    }
    await files.shareFile(describeExportFile(item));
  };
