import { compareFlightStarts } from '@vencejo/core';
import type { FileRef, Incident } from '@vencejo/core';
import { i18n } from '../../../i18n/i18n';
import { renderCaption, renderFacts, renderSection, renderUserText } from './blocks';
import { createDocument } from './createDocument';
import type { DocumentContext, PrintableDocument } from './createDocument';
import { renderFlightTable } from './flightTables';
import { html } from './html';
import type { Content } from './html';
import { describePeriod } from './scopeSummary';

/** Data URIs by attachment id. */
export type PhotoUris = ReadonlyMap<string, string>;

function renderLinkedFlights(context: DocumentContext, { flightIds }: Incident): Content {
  if (flightIds.length === 0) return null;
  const flights = context.store
    .listRecords('flight')
    .filter(({ id }) => flightIds.includes(id))
    .sort(compareFlightStarts);
  const missingCount = flightIds.length - flights.length;
  return [
    html`<h3>${i18n.t('incidents.fields.flights')}</h3>`,
    flights.length > 0 && renderFlightTable(context, flights),
    renderCaption(missingCount > 0 && i18n.t('incidents.missingFlights', { count: missingCount })),
  ];
}

function renderAttachments(attachments: FileRef[], photoUris: PhotoUris): Content {
  if (attachments.length === 0) return null;
  const photos = attachments
    .filter(({ id }) => photoUris.has(id))
    .map(
      ({ id, name }) =>
        html`<figure><img src="${photoUris.get(id)}" />${renderCaption(name)}</figure>`,
    );
  const omittedNames = attachments
    .filter(({ id }) => !photoUris.has(id))
    .map(({ name }) => name || i18n.t('attachments.untitled'));
  return [
    html`<h3>${i18n.t('incidents.fields.photos')}</h3>
      <div class="photos">${photos}</div>`,
    renderCaption(
      omittedNames.length > 0 &&
        i18n.t('incidents.export.omittedNames', { names: omittedNames.join(', ') }),
    ),
  ];
}

function renderIncident(
  context: DocumentContext,
  incident: Incident,
  photoUris: PhotoUris,
): Content {
  return [
    renderFacts([
      {
        label: i18n.t('incidents.fields.date'),
        value: context.formatter.formatDate(incident.date),
      },
      {
        label: i18n.t('incidents.fields.severity'),
        value: i18n.t(`incidents.severities.${incident.severity}`),
      },
    ]),
    renderUserText(incident.description),
    renderLinkedFlights(context, incident),
    renderAttachments(incident.attachments, photoUris),
  ];
}

export function createIncidentReport(
  context: DocumentContext,
  incidents: readonly Incident[],
  photoUris: PhotoUris,
): PrintableDocument {
  const count = incidents.length;
  const dates = incidents.map(incident => incident.date).sort();
  const period = { fromDate: dates[0] ?? null, toDate: dates.at(-1) ?? null };
  return createDocument(context, {
    kindName: i18n.t('incidents.export.kindName', { count }),
    subject: describePeriod(period, context.formatter),
    subtitle: i18n.t('incidents.count', { count }),
    body: incidents.map(incident =>
      renderSection(
        i18n.t(`incidents.types.${incident.type}`),
        renderIncident(context, incident, photoUris),
      ),
    ),
  });
}
