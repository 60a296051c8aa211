import { getDroneName } from '@vencejo/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlightPickerSheet } from '../../../components/common';
import { Banner, DateField, PickerField, SelectField } from '../../../components/ui';
import { describeSiteTime, useFormatter } from '../../../i18n';
import { useProfile } from '../../../store';
import type { ReportSelection } from '../hooks/useReportSelection';

interface FieldProps {
  selection: ReportSelection;
}

function FlightField({ selection: { flight, flights, updateOptions } }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('reports.flight')}
        valueText={flight?.title ?? null}
        hint={flight ? describeSiteTime(flight, formatter) : t('reports.chooseFlight')}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <FlightPickerSheet
          title={t('reports.flight')}
          flights={flights}
          selectedIds={flight ? [flight.id] : []}
          onPressFlight={flightId => updateOptions({ flightId })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function DroneField({ selection: { drone, drones, updateOptions } }: FieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <SelectField
      label={t('flights.fields.drone')}
      options={drones.map(option => ({
        value: option.id,
        label: getDroneName(option),
        description: option.serial,
      }))}
      value={drone?.id ?? null}
      onChange={droneId => updateOptions({ droneId })}
    />
  );
}

function PilotField({
  selection: { kind, pilotId, teamMates, updateOptions },
}: FieldProps): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  if (teamMates.length === 0) return null;
  return (
    <SelectField<string | null>
      label={t('flights.fields.pilot')}
      options={[
        { value: null, label: t('reports.wholeTeam') },
        { value: profile.id, label: profile.name },
        ...teamMates,
      ]}
      value={pilotId}
      hint={
        kind === 'pilot' && pilotId !== profile.id ? t('reports.privateCredentials') : undefined
      }
      onChange={value => updateOptions({ pilotId: value })}
    />
  );
}

/** The fields that the chosen kind of report needs. */
export function ReportFields({ selection }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { kind, fromDate, toDate, isPeriodReversed, updateOptions } = selection;
  if (kind === 'flight') return <FlightField selection={selection} />;
  if (kind === 'equipment' && selection.drones.length === 0)
    return <Banner tone="neutral" message={t('reports.noDrones')} />;
  return (
    <>
      {kind === 'equipment' ? (
        <DroneField selection={selection} />
      ) : (
        <PilotField selection={selection} />
      )}
      <DateField
        label={t('logbook.filters.from')}
        value={fromDate}
        onChange={date => updateOptions({ fromDate: date })}
        onClear={() => updateOptions({ fromDate: null })}
      />
      <DateField
        label={t('logbook.filters.to')}
        value={toDate}
        hint={t('reports.periodHint')}
        error={isPeriodReversed ? t('validation.endBeforeStart') : undefined}
        onChange={date => updateOptions({ toDate: date })}
        onClear={() => updateOptions({ toDate: null })}
      />
    </>
  );
}
