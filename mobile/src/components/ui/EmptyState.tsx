import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';
import type { Tone } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { IconCircle } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint?: string;
  tone?: Tone;
  action?: { label: string; onPress(): unknown };
}

/** Also serves for failures and for screens that need a connection. */
export function EmptyState({ icon, title, hint, tone, action }: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconCircle icon={icon} tone={tone} size={56} />
      <Stack gap="xs" style={styles.labels}>
        <Text variant="subheading" align="center">
          {title}
        </Text>
        {hint ? (
          <Text color="textSecondary" align="center">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {action && (
        <Stack style={styles.action}>
          <Button compact {...action} />
        </Stack>
      )}
    </Card>
  );
}

export function LoadingState({ label }: { label: string }): ReactNode {
  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-label={label} color={colors.accent} />
      <Text color="textSecondary" align="center">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xxl },
  action: { minWidth: '65%', maxWidth: '100%' },
  labels: { alignSelf: 'stretch' },
});
