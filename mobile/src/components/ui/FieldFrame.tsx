import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { FieldMessage } from './FieldMessage';
import type { FieldMessageProps } from './FieldMessage';
import { Stack } from './Stack';
import { Text } from './Text';

interface FieldFrameProps extends FieldMessageProps, PropsWithChildren {
  /** Hidden from screen readers: the control carries it as its own label. */
  label: string;
}

/** Sets a label into the top edge of an outlined control, and its hint or error beneath. */
export function FieldFrame({ label, error, hint, children }: FieldFrameProps): ReactNode {
  return (
    <Stack gap="xs">
      <View>
        <View aria-hidden style={styles.label}>
          <Text variant="caption" color={error ? 'danger' : 'textSecondary'}>
            {label}
          </Text>
        </View>
        {children}
      </View>
      <FieldMessage error={error} hint={hint} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  // It stays in the flow, so that a long or enlarged label wraps above the outline.
  label: {
    zIndex: 1,
    pointerEvents: 'none',
    alignSelf: 'flex-start',
    marginHorizontal: spacing.md,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.surface,
  },
});
