import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Icon, Row, Text, TONE_ICONS } from '../../../components/ui';
import { radii, spacing } from '../../../theme';
import type { Tone } from '../../../theme';
import { floatingStyles } from './floatingStyles';

export interface MapNoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

/** A note over the map. Touches pass through it, except on its action. */
export function MapNotice({
  message,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
}: MapNoticeProps): ReactNode {
  return (
    <Row style={[floatingStyles.surface, floatingStyles.passThrough, styles.notice]}>
      <Row role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={styles.message}>
        <Icon icon={icon} size={16} tone={tone} />
        <Text variant={tone === 'neutral' ? 'caption' : 'captionStrong'} tone={tone}>
          {message}
        </Text>
      </Row>
      {action && <Button compact variant="text" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'flex-start', gap: 0, maxWidth: '100%', borderRadius: radii.control },
  message: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
});
