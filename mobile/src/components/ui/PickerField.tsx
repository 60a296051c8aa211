import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme';
import { FieldFrame } from './FieldFrame';
import type { FieldMessageProps } from './FieldMessage';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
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
  const shownText = valueText ?? t('common.notSet');
  const canClear = onClear !== undefined && valueText !== null;

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Row style={[styles.outline, Boolean(error) && styles.invalid]}>
        <Touchable
          aria-label={`${label}: ${shownText}`}
          onPress={handlePress}
          style={styles.target}
        >
          <Row justify="space-between">
            <Text variant="input" color={valueText === null ? 'textSecondary' : 'text'}>
              {shownText}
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
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: {
    gap: 0,
    minHeight: sizes.control,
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
});
