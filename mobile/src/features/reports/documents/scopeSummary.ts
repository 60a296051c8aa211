import { listFlightTotals, sumFlownMinutes } from '@vencejo/core';
import type { FlightHistory, ReportPeriod, ReportScope } from '@vencejo/core';
import type { Formatter } from '../../../i18n/format';
import { i18n } from '../../../i18n/i18n';
import { renderStatistics } from './blocks';
import type { DocumentContext } from './createDocument';
import type { Markup } from './html';

export function describePeriod({ fromDate, toDate }: ReportPeriod, formatter: Formatter): string {
  const from = fromDate && formatter.formatDate(fromDate);
  const to = toDate && formatter.formatDate(toDate);
  if (from && to) return from === to ? from : `${from} – ${to}`;
  if (from) return i18n.t('reports.period.from', { date: from });
  return to ? i18n.t('reports.period.until', { date: to }) : i18n.t('reports.period.all');
}

/** The heading of a report on one pilot or on the whole team. */
export function describePilotScope(
  { store, profile, formatter }: DocumentContext,
  scope: ReportScope,
): { subject: string; subtitle: string } {
  const period = describePeriod(scope, formatter);
  if (!scope.pilotId) return { subject: i18n.t('reports.wholeTeam'), subtitle: period };
  if (scope.pilotId !== profile.id) {
    const pilots = listFlightTotals(store.listRecords('flight'), 'pilot');
    return { subject: pilots.find(({ id }) => id === scope.pilotId)?.name ?? '', subtitle: period };
  }
  const operator =
    profile.operatorRegNo && i18n.t('reports.document.operator', { number: profile.operatorRegNo });
  return { subject: profile.name, subtitle: operator ? `${period} · ${operator}` : period };
}

export function renderHistoryStatistics(
  { flights, cumulativeMinutes }: FlightHistory,
  formatter: Formatter,
): Markup {
  return renderStatistics([
    {
      label: i18n.t('reports.document.completedFlights'),
      value: formatter.formatNumber(flights.length),
    },
    {
      label: i18n.t('reports.document.periodTime'),
      value: formatter.formatDuration(sumFlownMinutes(flights)),
    },
    {
      label: i18n.t('reports.document.cumulativeTime'),
      value: formatter.formatDuration(cumulativeMinutes),
    },
  ]);
}
