import { compareFlightStarts, isPreFlightStatus, isUpcomingFlight } from '@vencejo/core';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckRow, EmptyState, ListCard } from '../../../components/ui';
import { useNow, useRootNavigation } from '../../../hooks';
import { describeSiteTime, useFormatter } from '../../../i18n';
import { canEditFlight, useRecords, useRecordStore } from '../../../store';

interface FlightStepProps {
  selectedId: string | undefined;
  onSelect(flightId: string): void;
}

export function FlightStep({ selectedId, onSelect }: FlightStepProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const store = useRecordStore();
  const nowMs = useNow();
  const flights = useRecords('flight')
    .filter(
      flight =>
        isPreFlightStatus(flight.status) &&
        isUpcomingFlight(flight, nowMs) &&
        canEditFlight(store, flight),
    )
    .sort(compareFlightStarts);

  if (flights.length === 0) {
    return (
      <EmptyState
        icon={MapPinned}
        title={t('permits.noFlights.title')}
        hint={t('permits.noFlights.hint')}
        action={{ label: t('logbook.plan'), onPress: () => navigation.navigate('Planner') }}
      />
    );
  }
  return (
    <ListCard>
      {flights.map(flight => (
        <CheckRow
          key={flight.id}
          role="radio"
          title={flight.title}
          subtitle={describeSiteTime(flight, formatter)}
          value={flight.id === selectedId}
          onChange={() => onSelect(flight.id)}
        />
      ))}
    </ListCard>
  );
}
