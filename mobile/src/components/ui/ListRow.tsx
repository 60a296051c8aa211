import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { sizes, spacing } from '../../theme';
import type { Tone } from '../../theme';
import { Icon, IconCircle } from './Icon';
import { Row, SplitRow, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Sets the subtitle in `tone`, for a problem that must not read as a footnote. */
  emphasizeSubtitle?: boolean;
  icon?: LucideIcon;
  tone?: Tone;
  leading?: ReactNode;
  badge?: ReactNode;
  trailing?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  emphasizeSubtitle,
  icon,
  tone,
  leading,
  badge,
  trailing,
}: RowContentProps): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      {leading}
      {icon && <IconCircle icon={icon} tone={tone} size={36} />}
      <SplitRow fill trailing={badge}>
        <Stack style={styles.labels}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text
              variant={emphasizeSubtitle ? 'captionStrong' : 'caption'}
              color="textSecondary"
              tone={emphasizeSubtitle ? tone : undefined}
            >
              {subtitle}
            </Text>
          ) : null}
        </Stack>
      </SplitRow>
      {trailing}
    </Row>
  );
}

export function ListRow({
  onPress,
  trailing,
  ...content
}: RowContentProps & { onPress?(): unknown }): ReactNode {
  if (!onPress) return <RowContent {...content} trailing={trailing} />;
  return (
    <Touchable onPress={onPress}>
      <RowContent
        {...content}
        trailing={
          <>
            {trailing}
            <Icon icon={ChevronRight} size={18} />
          </>
        }
      />
    </Touchable>
  );
}

export interface ToggleRowProps extends RowContentProps {
  value: boolean;
  onChange(value: boolean): unknown;
}

export function CheckRow({
  value,
  onChange,
  role = 'checkbox',
  ...content
}: ToggleRowProps & { role?: 'checkbox' | 'radio' }): ReactNode {
  const mark = (
    <Icon
      icon={value ? CircleCheck : Circle}
      size={24}
      color={value ? 'accent' : 'controlOutline'}
    />
  );
  return (
    <Touchable role={role} aria-checked={value} onPress={() => onChange(!value)}>
      <RowContent {...content} leading={mark} />
    </Touchable>
  );
}

/** The whole row toggles; screen readers see only the labelled switch. */
export function SwitchRow({ value, onChange, ...content }: ToggleRowProps): ReactNode {
  const { runAction: toggleValue } = useExclusiveAction(() => onChange(!value));
  return (
    <Row>
      <Pressable accessible={false} tabIndex={-1} onPress={toggleValue} style={styles.switchLabel}>
        <RowContent {...content} />
      </Pressable>
      <Switch
        aria-label={content.title}
        value={value}
        onValueChange={toggleValue}
        hitSlop={spacing.md}
      />
    </Row>
  );
}

export function KeyValueRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row wrap rowGap={0} align="flex-start" style={styles.keyValue}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong" align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, paddingVertical: spacing.md },
  labels: { gap: 2 },
  switchLabel: { flex: 1 },
  keyValue: { paddingVertical: spacing.md },
  value: { flexGrow: 1, maxWidth: '100%', lineHeight: 22 },
});
