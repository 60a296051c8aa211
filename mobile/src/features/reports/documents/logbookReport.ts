import { selectLogbookFlights, sumFlownMinutes } from '@vencejo/core';
import type { ReportScope } from '@vencejo/core';
import { i18n } from '../../../i18n/i18n';
import { renderSection, renderStatistics } from './blocks';
import { createDocument } from './createDocument';
import type { DocumentContext, PrintableDocument } from './createDocument';
import { renderFlightTable, renderTotalsSection } from './flightTables';
import { describePilotScope } from './scopeSummary';

/** Without `scope.pilotId` the logbook covers the whole team. */
export function createLogbookReport(
  context: DocumentContext,
  scope: ReportScope,
): PrintableDocument {
  const { store, formatter } = context;
  const flights = selectLogbookFlights(store.listRecords('flight'), scope);
  const completedFlights = flights.filter(flight => flight.status === 'completed');
  return createDocument(context, {
    kindName: i18n.t('reports.kinds.logbook.name'),
    ...describePilotScope(context, scope),
    body: [
      renderStatistics([
        {
          label: i18n.t('reports.document.flights'),
          value: formatter.formatNumber(flights.length),
        },
        {
          label: i18n.t('reports.document.completedFlights'),
          value: formatter.formatNumber(completedFlights.length),
        },
        {
          label: i18n.t('flights.fields.flownTime'),
          value: formatter.formatDuration(sumFlownMinutes(completedFlights)),
        },
      ]),
      !scope.pilotId && renderTotalsSection(context, completedFlights, 'pilot'),
      renderSection(i18n.t('reports.document.flights'), renderFlightTable(context, flights)),
    ],
  });
}
