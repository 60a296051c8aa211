import { getDroneName, isDateInPeriod, selectFlightHistory } from '@vencejo/core';
import type { Drone, ReportPeriod } from '@vencejo/core';
import { i18n } from '../../../i18n';
import { describeClassMark, describeDeadline, formatFlightHours, formatMass } from '../../fleet';
import { renderFacts, renderNotice, renderSection, renderTable, renderUserText } from './blocks';
import { createDocument } from './createDocument';
import type { DocumentContext, PrintableDocument } from './createDocument';
import { renderFlightTable, renderIncidentsSection, renderTotalsSection } from './flightTables';
import type { Content } from './html';
import { describePeriod, renderHistoryStatistics } from './scopeSummary';

interface EquipmentReportOptions {
  drone: Drone;
  period: ReportPeriod;
  /** The drone's time in flights that this account cannot read, on any date. */
  unreadableMinutes: number;
}

function renderSpecification({ formatter }: DocumentContext, drone: Drone): Content {
  const facts = renderFacts([
    { label: i18n.t('fleet.drone.manufacturer'), value: drone.manufacturer },
    { label: i18n.t('fleet.drone.model'), value: drone.model },
    { label: i18n.t('fleet.drone.serial'), value: drone.serial },
    { label: i18n.t('fleet.drone.classMark'), value: describeClassMark(drone.classMark) },
    { label: i18n.t('fleet.drone.mass'), value: formatMass(drone.massGrams, formatter) },
    {
      label: i18n.t('fleet.drone.camera'),
      value: i18n.t(drone.hasCamera ? 'common.yes' : 'common.no'),
    },
    { label: i18n.t('fleet.drone.regNo'), value: drone.regNo },
    {
      label: i18n.t('fleet.drone.insuranceExpiry'),
      value: drone.insuranceExpiry && formatter.formatDate(drone.insuranceExpiry),
    },
    {
      label: i18n.t('fleet.drone.retired'),
      value: drone.status === 'retired' && i18n.t('common.yes'),
    },
  ]);
  return renderSection(i18n.t('fleet.drone.title'), facts);
}

function renderMaintenanceLog(
  { store, formatter }: DocumentContext,
  drone: Drone,
  period: ReportPeriod,
): Content {
  const logs = store
    .listRecords('maintenanceLog')
    .filter(log => log.droneId === drone.id && isDateInPeriod(log.date, period))
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
  const table = renderTable(
    logs,
    [
      {
        title: i18n.t('fleet.logs.date'),
        widthPercent: 17,
        renderCell: ({ date }) => formatter.formatDate(date),
      },
      {
        title: i18n.t('fleet.logs.kind'),
        widthPercent: 17,
        renderCell: ({ kind }) => i18n.t(`fleet.logs.kinds.${kind}`),
      },
      { title: i18n.t('fleet.logs.notes'), renderCell: ({ notes }) => renderUserText(notes) },
      {
        title: i18n.t('flights.fields.flownTime'),
        widthPercent: 15,
        renderCell: ({ flightHoursAt }) =>
          flightHoursAt !== null && formatFlightHours(flightHoursAt, formatter),
      },
    ],
    { endsWithAmount: true },
  );
  return renderSection(i18n.t('fleet.logs.title'), table);
}

function renderOpenActions({ store, formatter }: DocumentContext, drone: Drone): Content {
  const actions = store
    .listRecords('maintenanceAction')
    .filter(action => action.droneId === drone.id && action.status === 'open');
  if (actions.length === 0) return null;
  const table = renderTable(actions, [
    { title: i18n.t('fleet.actions.name'), renderCell: ({ title }) => title },
    {
      title: i18n.t('reports.document.deadline'),
      renderCell: action => describeDeadline(action, formatter),
    },
  ]);
  return renderSection(i18n.t('reports.document.openActions'), table);
}

export function createEquipmentReport(
  context: DocumentContext,
  { drone, period, unreadableMinutes }: EquipmentReportOptions,
): PrintableDocument {
  const { store, formatter } = context;
  const history = selectFlightHistory(
    { flights: store.listRecords('flight'), incidents: store.listRecords('incident') },
    { ...period, droneId: drone.id },
  );
  return createDocument(context, {
    kindName: i18n.t('reports.kinds.equipment.name'),
    subject: getDroneName(drone),
    subtitle: describePeriod(period, formatter),
    body: [
      renderHistoryStatistics(history, formatter),
      unreadableMinutes > 0 &&
        renderNotice(
          'warning',
          i18n.t('reports.document.unreadableTime', {
            duration: formatter.formatDuration(unreadableMinutes),
          }),
          [],
        ),
      renderSpecification(context, drone),
      renderMaintenanceLog(context, drone, period),
      renderOpenActions(context, drone),
      renderTotalsSection(context, history.flights, 'pilot'),
      renderIncidentsSection(context, history.incidents),
      renderSection(
        i18n.t('reports.document.completedFlights'),
        renderFlightTable(context, history.flights),
      ),
    ],
  });
}
