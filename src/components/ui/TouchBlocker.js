import { StyleSheet, View } from 'react-native';

import { useHasElapsed } from '../../hooks/useHasElapsed';

const DOUBLE_TAP_MS = 350;

/**
 * Covers its parent briefly after mounting. When a tap opens or closes a dialog or a sheet, the
 * second half of a double tap would otherwise press whatever is then under the finger.
 */
export function TouchBlocker() {
  const hasElapsed = useHasElapsed(DOUBLE_TAP_MS);
  return !hasElapsed && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
