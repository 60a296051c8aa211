import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, tones } from '../../theme';
import type { Tone } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      {icon && <Icon icon={icon} size={13} tone={tone} />}
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.badge, paddingHorizontal: 7, paddingVertical: 4, maxWidth: '100%' },
});
