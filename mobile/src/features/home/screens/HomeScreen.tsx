import { compareFlightStarts, isUpcomingFlight } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useNow, useRootNavigation } from '../../../hooks';
import { useProfile, useUnfinishedFlights } from '../../../store';
import { HomeView } from './HomeScreen.view';

export function HomeScreen(): ReactNode {
  const { navigate } = useRootNavigation();
  const { id: userId, name } = useProfile();
  const flights = useUnfinishedFlights();
  const nowMs = useNow();
  const upcomingFlights = useMemo(
    () =>
      flights
        .filter(
          flight =>
            isUpcomingFlight(flight, nowMs) &&
            (flight.pilotId === userId || flight.ownerId === userId),
        )
        .sort(compareFlightStarts),
    [flights, nowMs, userId],
  );

  function openFlight({ id: flightId, status }: Flight): void {
    navigate(status === 'in_progress' ? 'FlightLog' : 'FlightDetails', { flightId });
  }

  return (
    <HomeView
      firstName={name.split(' ')[0] ?? name}
      upcomingFlights={upcomingFlights}
      onOpenFlight={openFlight}
      onOpenScreen={screen => navigate(screen)}
      onOpenTab={screen => navigate('Tabs', { screen })}
    />
  );
}
