import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { colors, maxFontScales, radii, sizes, spacing } from '../../theme';
import { FieldMessage } from './FieldMessage';
import type { FieldMessageProps } from './FieldMessage';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldMessageProps {
  label: string;
  valueText: string | null;
  icon: LucideIcon;
  onPress(): void;
  onClear?(): void;
}

/** Looks like a text field and opens a picker. */
export function PickerField({
  label,
  valueText,
  icon,
  onPress,
  onClear,
  error,
  hint,
}: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const canClear = onClear !== undefined && valueText !== null;

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Stack gap="xs">
      <Row style={[styles.outline, Boolean(error) && styles.invalid]}>
        <Touchable
          aria-label={`${label}: ${valueText ?? t('common.notSet')}`}
          onPress={handlePress}
          style={styles.target}
        >
          {valueText !== null && (
            <Text
              variant="caption"
              color={error ? 'danger' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.input}
              style={styles.label}
            >
              {label}
            </Text>
          )}
          <Row justify="space-between">
            <Text variant="input" color={valueText === null ? 'textSecondary' : 'text'}>
              {valueText ?? label}
            </Text>
            {!canClear && <Icon icon={icon} />}
          </Row>
        </Touchable>
        {canClear && (
          <IconButton
            icon={X}
            color="textSecondary"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </Row>
      <FieldMessage error={error} hint={hint} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  outline: {
    gap: 0,
    // Matches the room that Paper's outlined input leaves for its label.
    marginTop: 6,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  target: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  label: {
    position: 'absolute',
    top: 0,
    left: 10,
    transform: [{ translateY: '-50%' }],
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
  },
});
