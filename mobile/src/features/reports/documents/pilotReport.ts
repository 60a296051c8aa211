import { getCredentialExpiryState, ISO_DATE_FORMAT, selectFlightHistory } from '@vencejo/core';
import type { Credential, ReportScope } from '@vencejo/core';
import { i18n } from '../../../i18n/i18n';
import { renderCaption, renderSection, renderTable } from './blocks';
import { createDocument } from './createDocument';
import type { DocumentContext, PrintableDocument } from './createDocument';
import { renderFlightTable, renderIncidentsSection, renderTotalsSection } from './flightTables';
import type { Content } from './html';
import { describePilotScope, renderHistoryStatistics } from './scopeSummary';

function renderCredentials({ store, formatter, nowMs }: DocumentContext): Content {
  const today = formatter.formatInstant(nowMs, ISO_DATE_FORMAT);

  function describeExpiry(credential: Credential): string {
    if (!credential.expiresOn) return i18n.t('credentials.expiry.never');
    const date = formatter.formatDate(credential.expiresOn);
    return getCredentialExpiryState(credential, today) === 'expired'
      ? i18n.t('credentials.expiry.expired', { date })
      : date;
  }

  return renderTable(store.listRecords('credential'), [
    {
      title: i18n.t('credentials.type'),
      renderCell: ({ type }) => i18n.t(`credentials.names.${type}`),
    },
    { title: i18n.t('credentials.number'), widthPercent: 25, renderCell: ({ number }) => number },
    { title: i18n.t('credentials.issuer'), widthPercent: 14, renderCell: ({ issuer }) => issuer },
    {
      title: i18n.t('credentials.issuedOn'),
      renderCell: ({ issuedOn }) => formatter.formatDate(issuedOn),
    },
    { title: i18n.t('credentials.expiresOn'), renderCell: describeExpiry },
  ]);
}

/** Without `scope.pilotId` the history covers the whole team. */
export function createPilotReport(context: DocumentContext, scope: ReportScope): PrintableDocument {
  const { store, profile, formatter } = context;
  const history = selectFlightHistory(
    { flights: store.listRecords('flight'), incidents: store.listRecords('incident') },
    scope,
  );
  const credentials =
    scope.pilotId === profile.id
      ? renderCredentials(context)
      : renderCaption(i18n.t('reports.privateCredentials'));
  return createDocument(context, {
    kindName: i18n.t('reports.kinds.pilot.name'),
    ...describePilotScope(context, scope),
    body: [
      renderHistoryStatistics(history, formatter),
      renderSection(i18n.t('credentials.title'), credentials),
      !scope.pilotId && renderTotalsSection(context, history.flights, 'pilot'),
      renderTotalsSection(context, history.flights, 'drone'),
      renderIncidentsSection(context, history.incidents),
      renderSection(
        i18n.t('reports.document.completedFlights'),
        renderFlightTable(context, history.flights),
      ),
    ],
  });
}
