import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Button, Card, ListRow, Row, Stack, Text } from '../../../components/ui';
import { radii, spacing, tones } from '../../../theme';
import type { Tone } from '../../../theme';
import { ENTITY_ICONS } from '../appearances';
import type { IssueDescription } from '../describeIssue';
import type { IssueActions } from '../hooks/useIssueActions';
import { RecordLabelList } from './RecordLabelList';

export type IssueCardProps = IssueDescription & IssueActions;

function ValueBox({ label, value, tone }: { label: string; value: string; tone: Tone }): ReactNode {
  return (
    <Stack fill style={[styles.valueBox, { backgroundColor: tones[tone].background }]}>
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </Stack>
  );
}

export function IssueCard({
  record,
  badge,
  reason,
  comparisons,
  dependents,
  resolution,
  dismissal,
  onOpen,
}: IssueCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card testID="sync-issue">
      <Stack>
        <Row>
          <Badge label={badge} tone="warning" icon={TriangleAlert} />
        </Row>
        <ListRow
          icon={ENTITY_ICONS[record.entity]}
          title={record.title}
          subtitle={record.subtitle}
          onPress={onOpen}
        />
        <Text color="textSecondary">{reason}</Text>
      </Stack>
      {comparisons.map(({ label, lostValue, currentValue }) => (
        <Stack key={label} gap="xs">
          <Text variant="bodyStrong">{label}</Text>
          <Row align="stretch">
            <ValueBox label={t('sync.conflict.current')} value={currentValue} tone="neutral" />
            <ValueBox label={t('sync.conflict.mine')} value={lostValue} tone="accent" />
          </Row>
        </Stack>
      ))}
      {dependents.length > 0 && (
        <RecordLabelList title={t('sync.dependents')} records={dependents} />
      )}
      <Row wrap>
        <Stack style={styles.action}>
          <Button compact variant="secondary" {...dismissal} />
        </Stack>
        {resolution && (
          <Stack style={styles.action}>
            <Button compact variant="tinted" {...resolution} />
          </Stack>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
  valueBox: {
    borderRadius: radii.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
