import { MAX_LINKED_FLIGHT_COUNT } from '@vencejo/core';
import type { incidentSchema } from '@vencejo/core';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FlightPickerSheet } from '../../../components/common';
import type { SchemaForm } from '../../../components/form';
import { Button, DividedList, Stack, Text } from '../../../components/ui';
import { showToast } from '../../../feedback';
import { useRecords } from '../../../store';
import { LinkedFlightRow } from './LinkedFlightRow';

export type IncidentControl = SchemaForm<typeof incidentSchema>['control'];

export function LinkedFlightsField({ control }: { control: IncidentControl }): ReactNode {
  const { t } = useTranslation();
  const flights = useRecords('flight');
  const { value: flightIds = [], onChange } = useController({ control, name: 'flightIds' }).field;
  const [isOpen, setIsOpen] = useState(false);

  function toggleFlight(flightId: string): void {
    if (flightIds.includes(flightId)) onChange(flightIds.filter(id => id !== flightId));
    else if (flightIds.length < MAX_LINKED_FLIGHT_COUNT) onChange([...flightIds, flightId]);
    else showToast(t('validation.tooLarge', { limit: String(MAX_LINKED_FLIGHT_COUNT) }), 'error');
  }

  return (
    <Stack gap="sm">
      <Stack>
        <Text variant="captionStrong" color="textSecondary">
          {t('incidents.fields.flights')}
        </Text>
        <DividedList>
          {flightIds.map(id => (
            <LinkedFlightRow key={id} flightId={id} onUnlink={() => toggleFlight(id)} />
          ))}
        </DividedList>
      </Stack>
      <Button
        compact
        variant="secondary"
        icon={Link}
        label={t('incidents.linkFlights')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FlightPickerSheet
          multiple
          title={t('incidents.linkFlights')}
          flights={flights}
          selectedIds={flightIds}
          onPressFlight={toggleFlight}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Stack>
  );
}
