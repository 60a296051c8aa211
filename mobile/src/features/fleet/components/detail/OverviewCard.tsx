import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Divider, Row, Stack, Text } from '../../../../components/ui';
import { useFormatter } from '../../../../i18n';
import type { DroneSummary } from '../../hooks/useDroneSummaries';
import { DroneHeading } from '../DroneHeading';

function Statistic({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Stack accessible style={styles.statistic}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
    </Stack>
  );
}

interface OverviewCardProps {
  drone: DroneSummary;
  lastMaintenanceDate: string | undefined;
  onExportHistory(): void;
}

export function OverviewCard({
  drone,
  lastMaintenanceDate,
  onExportHistory,
}: OverviewCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card>
      <DroneHeading drone={drone} />
      <Divider />
      <Row wrap align="flex-start">
        <Statistic
          label={t('fleet.detail.flownTime')}
          value={formatter.formatDuration(drone.flownMinutes)}
        />
        <Statistic
          label={t('fleet.detail.lastMaintenance')}
          value={lastMaintenanceDate ? formatter.formatDate(lastMaintenanceDate) : t('common.none')}
        />
      </Row>
      <Button
        compact
        variant="secondary"
        icon={FileText}
        label={t('fleet.detail.historyPdf')}
        onPress={onExportHistory}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ statistic: { minWidth: '48%', maxWidth: '100%' } });
