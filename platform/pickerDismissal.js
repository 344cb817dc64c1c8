import {errorCodes} from '@react-native-documents/picker';

/** A rejection handler; the picker rejects when the user dismisses it. */
export const resolveDismissalAsNull = error => {
  if (error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
};
