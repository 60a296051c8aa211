import { filterFlights, listFlightTotals, sumFlownMinutes } from '@vencejo/core';
import type { Drone, Flight, ReportKind, ReportPeriod, ReportScope } from '@vencejo/core';
import { useMemo, useState } from 'react';
import type { Option } from '../../../components/ui';
import type { RootStackParams } from '../../../navigation/types';
import { useRecord, useRecords, useUser } from '../../../store';

export type ReportRequest =
  | { kind: 'flight'; flight: Flight }
  | { kind: 'logbook' | 'pilot'; scope: ReportScope }
  | { kind: 'equipment'; drone: Drone; period: ReportPeriod };

interface ReportOptions extends ReportPeriod {
  kind: ReportKind;
  flightId: string | null;
  droneId: string | null;
  /** Null is the whole team; undefined is the kind's default. */
  pilotId: string | null | undefined;
}

export interface ReportSelection extends ReportPeriod {
  kind: ReportKind;
  flight: Flight | undefined;
  drone: Drone | undefined;
  pilotId: string | null;
  flights: readonly Flight[];
  drones: readonly Drone[];
  /** The other pilots whose flights this account reads. */
  teamMates: Option<string>[];
  isPeriodReversed: boolean;
  /** What a report by date range would list. */
  totals: { flightCount: number; flownMinutes: number };
  /** Null while the options are incomplete or would give an empty report. */
  request: ReportRequest | null;
  updateOptions(patch: Partial<ReportOptions>): void;
}

export function useReportSelection(params: RootStackParams['Reports']): ReportSelection {
  const userId = useUser().id;
  const flights = useRecords('flight');
  const drones = useRecords('drone');
  const [options, setOptions] = useState<ReportOptions>({
    kind: params?.kind ?? 'logbook',
    flightId: params?.flightId ?? null,
    droneId: params?.droneId ?? drones[0]?.id ?? null,
    pilotId: undefined,
    fromDate: null,
    toDate: null,
  });
  const { kind, fromDate, toDate, droneId } = options;
  // The logbook defaults to every flight, as the Logbook tab does.
  const { pilotId: chosenPilotId = kind === 'logbook' ? null : userId } = options;
  const flight = useRecord('flight', options.flightId);
  const drone = useRecord('drone', droneId);
  const teamMates = useMemo(
    () =>
      listFlightTotals(flights, 'pilot').flatMap(({ id, name }) =>
        id && id !== userId ? { value: id, label: name } : [],
      ),
    [flights, userId],
  );
  const pilotId = teamMates.length > 0 ? chosenPilotId : userId;
  const isPeriodReversed = fromDate !== null && toDate !== null && toDate < fromDate;

  const totals = useMemo(() => {
    const subject = kind === 'equipment' ? { droneId } : { pilotId };
    const status = kind === 'logbook' ? null : 'completed';
    const matches = filterFlights(flights, { ...subject, status, fromDate, toDate });
    return { flightCount: matches.length, flownMinutes: sumFlownMinutes(matches) };
  }, [flights, kind, droneId, pilotId, fromDate, toDate]);

  function buildRequest(): ReportRequest | null {
    const period = { fromDate, toDate };
    if (kind === 'flight') return flight ? { kind, flight } : null;
    if (isPeriodReversed || (kind === 'logbook' && totals.flightCount === 0)) return null;
    if (kind === 'equipment') return drone ? { kind, drone, period } : null;
    return { kind, scope: { ...period, pilotId } };
  }

  return {
    kind,
    fromDate,
    toDate,
    flight,
    drone,
    pilotId,
    flights,
    drones,
    teamMates,
    isPeriodReversed,
    totals,
    request: buildRequest(),
    updateOptions: patch => setOptions(current => ({ ...current, ...patch })),
  };
}
