import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's double-tap timeout is 300 ms, and that of iOS about 350 ms. */
const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Covers its parent for DOUBLE_TAP_TIMEOUT_MS after mounting, so that the second tap of a double
 * tap cannot press a control that the first one revealed.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timerId = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, []);
  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
