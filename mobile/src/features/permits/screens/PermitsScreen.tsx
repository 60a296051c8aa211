import { compareFlightStarts, isNoticeInPreparation } from '@vencejo/core';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { canEditFlight, useRecords, useRecordStore } from '../../../store';
import { PermitsView } from './PermitsScreen.view';
import type { PermitItem } from './PermitsScreen.view';

export function PermitsScreen({ navigation }: ScreenProps<'Permits'>): ReactNode {
  const store = useRecordStore();
  const permits = useRecords('permitApplication');
  const flights = useRecords('flight');
  const items = useMemo(() => {
    const flightsById = new Map(flights.map(flight => [flight.id, flight]));
    return permits
      .flatMap((permit): PermitItem[] => {
        const flight = flightsById.get(permit.flightId);
        return flight ? [{ ...permit, flight, canEdit: canEditFlight(store, flight) }] : [];
      })
      .sort((first, second) => compareFlightStarts(second.flight, first.flight));
  }, [permits, flights, store]);

  function openPermit(item: PermitItem): void {
    if (isNoticeInPreparation(item))
      navigation.navigate('PermitWizard', { flightId: item.flightId });
    else navigation.navigate('PermitDetail', { permitId: item.id });
  }

  return (
    <PermitsView
      items={items}
      onAdd={() => navigation.navigate('PermitWizard')}
      onOpen={openPermit}
    />
  );
}
