import { Keyboard } from 'react-native';
import ToastMessage, { type ToastPosition, type ToastShowParams } from 'react-native-toast-message';

const VISIBLE_MS = 4_000;
const VISIBLE_WITH_ACTION_MS = 8_000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastOptions {
  action?: ToastAction;
  position?: ToastPosition;
}

let visibleToast: ToastShowParams | null = null;

export function showToast(
  message: string,
  { action, position = 'bottom' }: ToastOptions = {},
): void {
  // On Android, the keyboard would cover the toast.
  Keyboard.dismiss();
  visibleToast = {
    text1: message,
    props: { action },
    position,
    visibilityTime: action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  };
  ToastMessage.show(visibleToast);
}

export function moveToastToTop(): void {
  if (visibleToast) {
    ToastMessage.show({ ...visibleToast, position: 'top' });
  }
}

export function clearVisibleToast(): void {
  visibleToast = null;
}
