import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Icon } from './Icon';
import type { Option } from './option';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): unknown;
  selected?: boolean;
  /** A `button` chip opens a list of choices. */
  role?: 'button' | 'radio';
}

export function Chip({ label, onPress, selected = false, role = 'button' }: ChipProps): ReactNode {
  const color = selected ? 'textInverse' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        gap="xs"
        justify="center"
        style={[styles.pill, role === 'button' && styles.menu, selected && styles.selected]}
      >
        <Text variant="bodyStrong" color={color}>
          {label}
        </Text>
        {role === 'button' && <Icon icon={ChevronDown} size={14} color={color} />}
      </Row>
    </Touchable>
  );
}

export interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): unknown;
  hideLabel?: boolean;
}

/** A single choice among a few short options. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  hideLabel,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <Stack role="radiogroup" aria-label={label}>
      {!hideLabel && (
        <Text variant="captionStrong" color="textSecondary">
          {label}
        </Text>
      )}
      <View style={styles.group}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  pill: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  menu: { gap: 2, paddingLeft: 10, paddingRight: 6 },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
