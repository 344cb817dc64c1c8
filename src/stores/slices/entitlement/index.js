import {createSlice} from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'entitlement',
  initialState: {
    pro: false,
    productType: null,
    expiresAt: null,
    checkedAt: new Date(0).toISOString(),
  },
  reducers: {setEntitlement: (state, {payload}) => payload},
});

export const {setEntitlement} = slice.actions;

export default slice.reducer;
