import {createSlice} from '@reduxjs/toolkit';
import {removeProject} from '../../recordSlice';

// By project id: undefined until loaded, null when the project has no lyrics.
const slice = createSlice({
  name: 'lyrics',
  initialState: {},
  reducers: {
    setLyrics: (state, {payload: {projectId, lyrics}}) => {
      state[projectId] = lyrics;
    },
  },
  extraReducers: builder =>
    builder.addCase(removeProject, (state, {payload: projectId}) => {
      delete state[projectId];
    }),
});

export const {setLyrics} = slice.actions;

export default slice.reducer;
