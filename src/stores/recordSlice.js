import {createAction, createSlice} from '@reduxjs/toolkit';

/** Every slice drops what it holds for the project. */
export const removeProject = createAction('projects/removeProject');

/** A slice of records by id, each of which is a project or belongs to one. */
export const createRecordSlice = name =>
  createSlice({
    name,
    initialState: {byId: {}},
    reducers: {
      addRecord: (state, {payload}) => {
        state.byId[payload.id] = payload;
      },
      updateRecord: (state, {payload}) => {
        if (state.byId[payload.id]) {
          Object.assign(state.byId[payload.id], payload);
        }
      },
      removeRecord: (state, {payload: id}) => {
        delete state.byId[id];
      },
    },
    extraReducers: builder =>
      builder.addCase(removeProject, (state, {payload: projectId}) => {
        Object.values(state.byId)
          .filter(record => (record.projectId ?? record.id) === projectId)
          .forEach(record => delete state.byId[record.id]);
      }),
  });
