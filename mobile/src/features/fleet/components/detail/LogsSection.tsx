import type { MaintenanceLog } from '@vencejo/core';
import type { LucideIcon } from 'lucide-react-native';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Cpu from 'lucide-react-native/icons/cpu';
import SearchCheck from 'lucide-react-native/icons/search-check';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Section } from '../../../../components/ui';
import { useFormatter } from '../../../../i18n';
import { formatFlightHours } from '../../labels';

const KIND_ICONS: Record<MaintenanceLog['kind'], LucideIcon> = {
  inspection: SearchCheck,
  repair: Wrench,
  firmware: Cpu,
  battery: BatteryFull,
  other: ClipboardList,
};

export interface LogsSectionProps {
  /** Newest first. */
  logs: MaintenanceLog[];
  canEdit: boolean;
  /** Without `logId`, starts a new entry. */
  onEditLog(logId?: string): void;
}

export function LogsSection({ logs, canEdit, onEditLog }: LogsSectionProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function describeLog({ date, flightHoursAt, notes }: MaintenanceLog): string {
    const flownTime =
      flightHoursAt !== null &&
      t('fleet.drone.flownTime', { duration: formatFlightHours(flightHoursAt, formatter) });
    const summary = [formatter.formatDate(date), flownTime].filter(Boolean).join(' · ');
    return notes ? `${summary}\n${notes}` : summary;
  }

  return (
    <Section title={t('fleet.logs.title')}>
      <ListCard>
        {logs.length === 0 && (
          <ListRow
            icon={Wrench}
            tone="neutral"
            title={t('fleet.logs.empty')}
            subtitle={canEdit ? t('fleet.logs.emptyHint') : undefined}
          />
        )}
        {logs.map(log => (
          <ListRow
            key={log.id}
            icon={KIND_ICONS[log.kind]}
            title={t(`fleet.logs.kinds.${log.kind}`)}
            subtitle={describeLog(log)}
            onPress={canEdit ? () => onEditLog(log.id) : undefined}
          />
        ))}
      </ListCard>
    </Section>
  );
}
