import { findDroneFindings, findPaperworkFindings } from '@vencejo/core';
import type { BriefingFindings, Flight } from '@vencejo/core';
import { useToday } from '../../../hooks';
import { useProfile, useRecord, useRecords } from '../../../store';
import { useDroneFlownMinutes } from '../../fleet';

export function useFindings(flight: Flight): BriefingFindings {
  const profile = useProfile();
  const drone = useRecord('drone', flight.droneId);
  const actions = useRecords('maintenanceAction').filter(
    action => action.droneId === flight.droneId,
  );
  const permits = useRecords('permitApplication').filter(permit => permit.flightId === flight.id);
  const credentials = useRecords('credential');
  const flownMinutes = useDroneFlownMinutes().get(flight.droneId ?? '') ?? 0;
  const today = useToday();
  const isOwnFlight = (flight.pilotId ?? profile.id) === profile.id;
  return {
    drone: findDroneFindings({ flight, drone, actions, flownMinutes }),
    paperwork: findPaperworkFindings({
      flight,
      drone,
      permits,
      today,
      operatorRegNo: profile.operatorRegNo,
      credentials: isOwnFlight ? credentials : null,
    }),
  };
}
