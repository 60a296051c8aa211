import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../../components/ui';
import { spacing } from '../../../theme';

interface ValueButtonProps {
  label: string;
  value: string;
  /** Shown in place of `label`, which screen readers still announce. */
  caption?: string;
  opensEditor?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export function ValueButton({
  label,
  value,
  caption,
  opensEditor,
  onPress,
  style,
}: ValueButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={`${label}: ${caption ? `${value}, ${caption}` : value}`}
      onPress={onPress}
      style={[styles.button, style]}
    >
      <Text variant="caption" color="textSecondary">
        {caption ?? label}
      </Text>
      <Row gap="xs" justify="space-between">
        <Text variant="bodyStrong">{value}</Text>
        {opensEditor && <Icon icon={ChevronDown} size={14} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 10, paddingVertical: spacing.xs },
});
