import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'error' | 'info';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export function showToast(type: ToastType, message: string, action?: ToastAction): void {
  const visibilityTime = type === 'success' && !action ? 2000 : 5000;
  Toast.show({ type, text1: message, props: { action }, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}
