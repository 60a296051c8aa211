import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from '../i18n';

export function showToast(message: string, type: 'success' | 'error' | 'info' = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'success' ? 2500 : 6000 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(describeError(error), 'error');
}
