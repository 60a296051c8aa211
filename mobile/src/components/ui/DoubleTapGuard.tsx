import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's `ViewConfiguration.getDoubleTapTimeout()`. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Takes its parent's touches for a moment after it mounts, so that the second tap of a double tap
 * cannot press a control that the first tap brought under the finger. A new `key` restarts it.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isActive && (
      <View testID="double-tap-guard" collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
}
