import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

const ENTRANCE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

/** Runs from 0 to 1 on mount. Reanimated skips to 1 when the phone asks for reduced motion. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, ENTRANCE_TIMING)), [progress]);
  return progress;
}
