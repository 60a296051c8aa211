import {
  CANARY_TIME_ZONE,
  getFlightStart,
  getFlownMinutes,
  getSiteTimeZone,
  listFlightTotals,
} from '@vencejo/core';
import type { Flight, Incident } from '@vencejo/core';
import type { Formatter } from '../../../i18n/format';
import { i18n } from '../../../i18n/i18n';
import { renderCaption, renderSection, renderTable, renderUserText } from './blocks';
import type { DocumentContext } from './createDocument';
import type { Content } from './html';

/** The reader's time zone is unknown, so Canary times are always labelled. */
function renderFlightTimes(flight: Flight, formatter: Formatter): Content {
  const timeZone = getSiteTimeZone(flight.geometry);
  // Moment parses ISO strings much more slowly than Date.parse.
  const startMs = Date.parse(getFlightStart(flight));
  const start = formatter.formatTime(startMs, timeZone);
  const end = flight.actualEnd && formatter.formatTime(Date.parse(flight.actualEnd), timeZone);
  return [
    formatter.formatDate(startMs, timeZone),
    renderCaption(end ? `${start}–${end}` : start),
    renderCaption(timeZone === CANARY_TIME_ZONE && i18n.t('common.canaryTime')),
  ];
}

function mapSerialsByDroneId({ store }: DocumentContext): Map<string | null, string> {
  return new Map(store.listRecords('drone').map(drone => [drone.id, drone.serial]));
}

export function renderFlightTable(context: DocumentContext, flights: readonly Flight[]): Content {
  const { formatter } = context;
  const serials = mapSerialsByDroneId(context);
  const categoryNames = i18n.t('common.category', { returnObjects: true });
  const statusNames = i18n.t('common.flightStatus', { returnObjects: true });
  return renderTable(
    flights,
    [
      {
        title: i18n.t('reports.document.localTime'),
        widthPercent: 17,
        renderCell: flight => renderFlightTimes(flight, formatter),
      },
      {
        title: i18n.t('reports.flight'),
        renderCell: ({ title, site }) => [title, renderCaption(site?.municipality)],
      },
      {
        title: i18n.t('flights.fields.drone'),
        widthPercent: 21,
        renderCell: ({ droneName, droneId }) => [droneName, renderCaption(serials.get(droneId))],
      },
      {
        title: i18n.t('flights.fields.pilot'),
        widthPercent: 18,
        renderCell: ({ pilotName, category }) => [
          pilotName,
          renderCaption(categoryNames[category]),
        ],
      },
      {
        title: i18n.t('flights.fields.flownTime'),
        widthPercent: 15,
        renderCell: flight =>
          flight.status === 'completed'
            ? formatter.formatDuration(getFlownMinutes(flight))
            : renderCaption(statusNames[flight.status]),
      },
    ],
    { endsWithAmount: true },
  );
}

export function renderTotalsSection(
  context: DocumentContext,
  flights: readonly Flight[],
  subject: 'drone' | 'pilot',
): Content {
  if (flights.length === 0) return null;
  const { formatter } = context;
  const serials = mapSerialsByDroneId(context);
  const table = renderTable(
    listFlightTotals(flights, subject),
    [
      {
        title: i18n.t(`flights.fields.${subject}`),
        renderCell: ({ id, name }) => [name, renderCaption(serials.get(id))],
      },
      {
        title: i18n.t('reports.document.flights'),
        widthPercent: 18,
        renderCell: total => formatter.formatNumber(total.flightCount),
      },
      {
        title: i18n.t('flights.fields.flownTime'),
        widthPercent: 15,
        renderCell: total => formatter.formatDuration(total.flownMinutes),
      },
    ],
    { endsWithAmount: true },
  );
  return renderSection(i18n.t(`reports.document.totals.${subject}`), table);
}

export function renderIncidentsSection(
  { formatter }: DocumentContext,
  incidents: readonly Incident[],
): Content {
  const table = renderTable(incidents, [
    {
      title: i18n.t('incidents.fields.date'),
      widthPercent: 17,
      renderCell: ({ date }) => formatter.formatDate(date),
    },
    {
      title: i18n.t('incidents.fields.type'),
      widthPercent: 17,
      renderCell: ({ type }) => i18n.t(`incidents.types.${type}`),
    },
    {
      title: i18n.t('incidents.fields.severity'),
      widthPercent: 11,
      renderCell: ({ severity }) => i18n.t(`incidents.severities.${severity}`),
    },
    {
      title: i18n.t('incidents.fields.description'),
      renderCell: ({ description }) => renderUserText(description),
    },
  ]);
  return renderSection(i18n.t('incidents.title'), table);
}
