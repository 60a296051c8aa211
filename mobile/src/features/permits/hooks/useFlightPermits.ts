import { checkNoticeFiling, isNoticeInPreparation, isPreFlightStatus } from '@vencejo/core';
import type { Finding, Flight, PermitApplication } from '@vencejo/core';
import { useMemo } from 'react';
import { useToday } from '../../../hooks';
import { useRecords } from '../../../store';

interface FlightPermits {
  permitInPreparation: PermitApplication | undefined;
  /** Null if nothing is due: a notice was filed in time, or the flight is started or cancelled. */
  finding: Finding | null;
}

export function useFlightPermits(flight: Flight | undefined): FlightPermits {
  const records = useRecords('permitApplication');
  const today = useToday();
  return useMemo(() => {
    const permits = records.filter(permit => permit.flightId === flight?.id);
    return {
      permitInPreparation: permits.find(isNoticeInPreparation),
      finding:
        flight && isPreFlightStatus(flight.status)
          ? checkNoticeFiling(flight, permits, today)
          : null,
    };
  }, [records, flight, today]);
}
