import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { sizes } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** While a returned promise is pending, further presses are ignored. A rejection shows a toast. */
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 48-point target with press feedback. */
export function Touchable({ onPress, style, ...props }: TouchableProps): ReactNode {
  const { runAction } = useExclusiveAction(onPress);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={runAction}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
});
