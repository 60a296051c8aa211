import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { sizes } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_OPACITY = 0.75;
const PRESSED_SCALE = 0.97;
const RELEASE_SPRING = { duration: 220, dampingRatio: 0.7 };

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  /** While a returned promise is pending, further presses are ignored. A rejection shows a toast. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 48-point target with press feedback. */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactNode {
  const { runAction } = useExclusiveAction(onPress);
  const pressDepth = useSharedValue(0);
  const feedback = useAnimatedStyle(
    () => ({
      opacity: interpolate(pressDepth.get(), [0, 1], [1, PRESSED_OPACITY], 'clamp'),
      transform: [{ scale: interpolate(pressDepth.get(), [0, 1], [1, PRESSED_SCALE]) }],
    }),
    [pressDepth],
  );
  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPress={runAction}
      onPressIn={() => pressDepth.set(1)}
      onPressOut={() => pressDepth.set(withSpring(0, RELEASE_SPRING))}
      style={[styles.target, style, feedback]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
