import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';
import {getErrorAdvice} from '../constants/messages';

const showToast = (type, title, detail) => {
  Toast.show({type, text1: title, text2: detail});
  AccessibilityInfo.announceForAccessibility(
    detail ? `${title}. ${detail}` : title,
  );
};

const NOTIFIER = {
  showSuccess: (title, detail) => showToast('success', title, detail),
  showInfo: (title, detail) => showToast('info', title, detail),
  showError: (title, error) => showToast('error', title, getErrorAdvice(error)),
};

export const useNotify = () => NOTIFIER;
