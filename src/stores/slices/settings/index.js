import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'settings',
  initialState: {
    lyricsLookupEnabled: false,
    methodPref: 'auto',
    lastDeviceRamMb: 0,
  },
  reducers: {updateSettings: (state, {payload}) => ({...state, ...payload})},
});

export const {updateSettings} = slice.actions;

export default slice.reducer;
