import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { colors, radii, sizes, spacing } from '../../theme';
import type { ColorName } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'text' | 'danger' | 'dangerText';

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button is locked and shows a spinner. */
  onPress(): unknown;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  compact?: boolean;
  /** Shares a row's width equally with its siblings. */
  fill?: boolean;
  disabled?: boolean;
  loading?: boolean;
  accessibilityLabel?: string;
}

const APPEARANCES: Record<
  ButtonVariant | 'disabled',
  { color: ColorName; backgroundColor?: string; borderColor?: string }
> = {
  primary: { color: 'textInverse', backgroundColor: colors.accent },
  secondary: { color: 'text', backgroundColor: colors.surface, borderColor: colors.borderStrong },
  tinted: { color: 'accent', backgroundColor: colors.accentTintStrong },
  text: { color: 'accent' },
  danger: { color: 'textInverse', backgroundColor: colors.danger },
  dangerText: { color: 'danger' },
  disabled: { color: 'textSecondary', backgroundColor: colors.border },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  compact,
  fill,
  disabled,
  loading,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const { runAction, isPending } = useExclusiveAction(onPress);
  const isBusy = isPending || loading === true;
  const { color, ...surface } = APPEARANCES[disabled ? 'disabled' : variant];
  return (
    <Touchable
      onPress={runAction}
      disabled={disabled || isBusy}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      style={[styles.button, !compact && styles.regular, fill && styles.fill, surface]}
    >
      <Row justify="center" style={isBusy && styles.hidden}>
        {icon && <Icon icon={icon} color={color} size={compact ? 18 : 20} />}
        <Text variant={compact ? 'bodyStrong' : 'subheading'} color={color} align="center">
          {label}
        </Text>
      </Row>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  fill: { flex: 1 },
  hidden: { opacity: 0 },
});
