import { compareFlightStarts, isPreFlightStatus } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import { useMemo } from 'react';
import { useUnfinishedFlights, useUser } from '../../../store';

/** The team's flights that have not started, earliest first. */
export function useUnflownTeamFlights(): Flight[] {
  const { teamId } = useUser();
  const flights = useUnfinishedFlights();
  return useMemo(
    () =>
      flights
        .filter(flight => flight.teamId === teamId && isPreFlightStatus(flight.status))
        .sort(compareFlightStarts),
    [flights, teamId],
  );
}
