import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

/** Holds the user on the screen while `isEnabled`, until `leave` or `stay`. */
export const useLeaveGuard = isEnabled => {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);
  usePreventRemove(isEnabled, ({data}) => setPendingAction(data.action));

  const stay = () => setPendingAction(null);
  const leave = () => {
    stay();
    navigation.dispatch(pendingAction);
  };
  return {isAsking: pendingAction !== null, leave, stay};
};
