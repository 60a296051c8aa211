import { useNavigation, useRoute } from '@react-navigation/native';
import { getDroneName } from '@vencejo/core';
import type { Drone } from '@vencejo/core';
import { useEffect, useEffectEvent } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { useRecord } from '../../../store';
import type { FlightEditor } from './useFlightEditor';

type DetailsProps = ScreenProps<'FlightDetails'>;

/** Applies the drone that DroneWizard returns as an edit, so that approval and snapshots follow. */
export function useWizardDrone(editor: FlightEditor): void {
  const navigation = useNavigation<DetailsProps['navigation']>();
  const wizardDrone = useRecord('drone', useRoute<DetailsProps['route']>().params.wizardDroneId);
  const assignDrone = useEffectEvent((drone: Drone) => {
    editor.setFields({ droneId: drone.id, droneName: getDroneName(drone) });
    navigation.setParams({ wizardDroneId: undefined });
  });
  useEffect(() => {
    if (wizardDrone) assignDrone(wizardDrone);
  }, [wizardDrone]);
}
