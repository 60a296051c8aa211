import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../../../components/common';
import type { ScreenProps } from '../../../navigation/types';
import { useRecords, useRecordStore } from '../../../store';
import { useDroneLifecycle } from '../hooks/useDroneLifecycle';
import { useDroneSummaries } from '../hooks/useDroneSummaries';
import { DroneDetailView } from './DroneDetailScreen.view';
import type { DroneDetailTab } from './DroneDetailScreen.view';

export function DroneDetailScreen({ route, navigation }: ScreenProps<'DroneDetail'>): ReactNode {
  const { t } = useTranslation();
  const { droneId } = route.params;
  const store = useRecordStore();
  const lifecycle = useDroneLifecycle();
  const [tab, setTab] = useState<DroneDetailTab>('maintenance');
  const drone = useDroneSummaries().find(({ id }) => id === droneId);
  const logs = useRecords('maintenanceLog')
    .filter(log => log.droneId === droneId)
    .sort((first, second) => Date.parse(second.date) - Date.parse(first.date));
  if (!drone) return <MissingRecordScreen title={t('fleet.drone.title')} />;

  return (
    <DroneDetailView
      drone={drone}
      logs={logs}
      tab={tab}
      canEdit={store.isOwnRecord(droneId)}
      onChangeTab={setTab}
      onEdit={() => navigation.navigate('DroneWizard', { droneId })}
      onExportHistory={() => navigation.navigate('Reports', { kind: 'equipment', droneId })}
      onEditLog={logId => navigation.navigate('MaintenanceLogForm', { droneId, logId })}
      onEditAction={actionId => navigation.navigate('MaintenanceActionForm', { droneId, actionId })}
      onSetActionStatus={(actionId, status) =>
        store.updateRecord('maintenanceAction', actionId, { status })
      }
      onRetire={() => lifecycle.retireDrone(drone)}
      onReactivate={() => lifecycle.reactivateDrone(drone)}
      onDelete={() => lifecycle.deleteDrone(drone)}
    />
  );
}
