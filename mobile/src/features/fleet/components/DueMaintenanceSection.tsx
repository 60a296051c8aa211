import { getDroneName } from '@vencejo/core';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Section } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import { isDue, useMaintenanceSchedule } from '../hooks/useMaintenanceSchedule';
import { describeDeadline } from '../labels';
import { DUE_STATE_TONES } from './DueStateBadge';

/** The actions that are overdue or due soon on active drones. Renders nothing when there are none. */
export function DueMaintenanceSection(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const dueItems = useMaintenanceSchedule().filter(isDue);
  if (dueItems.length === 0) return null;
  return (
    <Section title={t('fleet.actions.dueTitle')} count={dueItems.length}>
      <ListCard>
        {dueItems.map(({ action, drone, dueState }) => (
          <ListRow
            key={action.id}
            icon={Wrench}
            tone={DUE_STATE_TONES[dueState]}
            title={action.title}
            subtitle={`${t(`fleet.actions.states.${dueState}`)} · ${getDroneName(drone)}\n${describeDeadline(action, formatter)}`}
            onPress={() => navigation.navigate('DroneDetail', { droneId: drone.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
