import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

function showToast(type: 'success' | 'error', message: string, visibilityTime: number): void {
  Toast.show({ type, text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast('success', message, 2500);
}

export function showErrorToast(message: string): void {
  showToast('error', message, 5000);
}
