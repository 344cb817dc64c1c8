import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'jobs',
  initialState: {active: null},
  reducers: {
    startJob: (state, {payload: projectId}) => ({
      active: {
        projectId,
        progress: 0,
        remainingMs: null,
        previewTrack: null,
        isCancelling: false,
      },
    }),
    updateJob: (state, {payload}) => ({
      active: state.active && {...state.active, ...payload},
    }),
    endJobs: () => ({active: null}),
  },
});

export const {startJob, updateJob, endJobs} = slice.actions;

export default slice.reducer;
