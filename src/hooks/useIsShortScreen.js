import {useWindowDimensions} from 'react-native';

const SHORT_SCREEN_HEIGHT = 700;

export const useIsShortScreen = () => {
  const {height, fontScale} = useWindowDimensions();
  return height / fontScale < SHORT_SCREEN_HEIGHT;
};
