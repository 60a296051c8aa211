import { getFlownMinutes } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValueRow, ListCard, ListRow } from '../../../components/ui';
import { describeArea, describeSiteTime, useFormatter } from '../../../i18n';

/** A flight's fields, read-only. Empty ones are left out. */
export function FlightFacts({ flight }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const facts = [
    ['takeOff', flight.actualStart && describeSiteTime(flight, formatter, flight.actualStart)],
    ['landing', flight.actualEnd && describeSiteTime(flight, formatter, flight.actualEnd)],
    [
      'flownTime',
      flight.status === 'completed' && formatter.formatDuration(getFlownMinutes(flight)),
    ],
    ['batteries', flight.batteries?.toString()],
    ['plannedStart', describeSiteTime(flight, formatter, flight.plannedStart)],
    ['plannedDuration', formatter.formatDuration(flight.durationMin)],
    ['maxHeight', formatter.formatHeight(flight.maxHeightM)],
    [
      'area',
      [flight.site?.municipality, describeArea(flight.geometry, formatter)]
        .filter(Boolean)
        .join('\n'),
    ],
    ['drone', flight.droneName],
    ['pilot', flight.pilotName],
    ['category', t(`common.category.${flight.category}`)],
    ['purpose', flight.purpose],
  ] as const;
  return (
    <ListCard>
      {facts.map(([name, value]) =>
        value ? <KeyValueRow key={name} label={t(`flights.fields.${name}`)} value={value} /> : null,
      )}
      {flight.notes !== '' && <ListRow title={t('flights.fields.notes')} subtitle={flight.notes} />}
    </ListCard>
  );
}
