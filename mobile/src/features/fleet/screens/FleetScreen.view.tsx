import DroneIcon from 'lucide-react-native/icons/drone';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Screen, TabHeader } from '../../../components/common';
import { Button, EmptyState } from '../../../components/ui';
import { DroneCard } from '../components/DroneCard';
import type { DroneSummary } from '../hooks/useDroneSummaries';

interface FleetViewProps {
  drones: DroneSummary[];
  onAdd(): void;
  onOpen(droneId: string): void;
}

export function FleetView({ drones, onAdd, onOpen }: FleetViewProps): ReactNode {
  const { t } = useTranslation();
  const addAction = { label: t('fleet.addDrone'), onPress: onAdd };
  return (
    <Screen
      scrollable={false}
      header={<TabHeader title={t('common.tabs.Fleet')} />}
      footer={drones.length > 0 && <Button icon={Plus} {...addAction} />}
    >
      <CardList
        items={drones}
        renderCard={drone => <DroneCard drone={drone} onPress={() => onOpen(drone.id)} />}
        emptyState={
          <EmptyState
            icon={DroneIcon}
            title={t('fleet.empty.title')}
            hint={t('fleet.empty.hint')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
