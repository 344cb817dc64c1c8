import {createSlice} from '@reduxjs/toolkit';

export const IDLE_PLAYER = {
  // `{projectId, kind, uri}` of the file in the plain player.
  source: null,
  isLoaded: false,
  isPlaying: false,
  positionMs: 0,
  // When the player reported `positionMs`; null until it does so again.
  reportedAtMs: null,
};

const slice = createSlice({
  name: 'playback',
  // Only the live mixer named by `liveMixerId` may sound.
  initialState: {...IDLE_PLAYER, liveMixerId: null, isRecording: false},
  reducers: {updatePlayback: (state, {payload}) => ({...state, ...payload})},
});

export const {updatePlayback} = slice.actions;

export default slice.reducer;
