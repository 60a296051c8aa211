import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, floatingShadow, radii } from '../../theme';
import type { ColorName } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress(): unknown;
  color?: ColorName;
  /** A white circle with a shadow, for use over the map. */
  floating?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  floating,
  disabled,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, floating && styles.floating]}
    >
      <Icon icon={icon} size={22} color={disabled ? 'borderStrong' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.pill },
  floating: { backgroundColor: colors.surface, ...floatingShadow },
});
