import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'network',
  initialState: {isOnline: false},
  reducers: {setOnline: (state, {payload}) => ({isOnline: payload})},
});

export const {setOnline} = slice.actions;

export default slice.reducer;
