import type { ReactNode } from 'react';
import { useRootNavigation } from '../../../hooks';
import { useDroneSummaries } from '../hooks/useDroneSummaries';
import { FleetView } from './FleetScreen.view';

export function FleetScreen(): ReactNode {
  const navigation = useRootNavigation();
  const drones = useDroneSummaries();
  return (
    <FleetView
      drones={drones}
      onAdd={() => navigation.navigate('DroneWizard')}
      onOpen={droneId => navigation.navigate('DroneDetail', { droneId })}
    />
  );
}
