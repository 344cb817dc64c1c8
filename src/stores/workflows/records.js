/** Dispatches an action or thunk; rejects if its result cannot be stored. */
export const saveChange =
  action =>
  async (dispatch, getState, {saveRecords}) => {
    await dispatch(action);
    await saveRecords();
  };
