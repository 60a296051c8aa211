import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, tones } from '../../theme';
import type { Tone } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress(): unknown };
}

export function Banner({
  message,
  title,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  action,
}: BannerProps): ReactNode {
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      style={[styles.banner, { backgroundColor: tones[tone].background }]}
    >
      <Icon icon={icon} tone={tone} />
      <Stack fill gap="xs">
        {title ? (
          <Text variant="bodyStrong" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text style={styles.message}>{message}</Text>
        {action && (
          <Stack style={styles.action}>
            <Button compact variant="secondary" {...action} />
          </Stack>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.control, padding: spacing.md },
  message: { lineHeight: 20 },
  action: { marginTop: spacing.xs },
});
