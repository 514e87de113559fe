import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

function presentToast(type, message, visibilityTime, onUndo) {
  Toast.show({ type, text1: message, visibilityTime, props: { onUndo } });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Confirms a write. Pass `onUndo` when it is reversible. */
export function showToast(message, { onUndo } = {}) {
  presentToast('success', message, onUndo ? LONG_DURATION_MS : SHORT_DURATION_MS, onUndo);
}

export function showErrorToast(message) {
  // On Android the library does not lift a toast above the keyboard.
  Keyboard.dismiss();
  presentToast('error', message, LONG_DURATION_MS);
}

export function hideToast() {
  Toast.hide();
}
