import {
  CHECKLIST_PHASES,
  findLatestChecklistRun,
  formatCoordinates,
  getAreaCenter,
  getFlownMinutes,
  getSiteTimeZone,
  getWeatherLevel,
  parseWeatherSnapshot,
} from '@vencejo/core';
import type { ChecklistRun, Flight, WeatherSnapshot, ZoneFeature } from '@vencejo/core';
import { describeArea, describeSiteTime, i18n } from '../../../i18n';
import type { Formatter } from '../../../i18n';
import {
  describeWeatherLevel,
  describeWeatherWarnings,
  listWeatherSnapshotRows,
  WEATHER_APPEARANCES,
} from '../../weather';
import { renderAirspaceSection } from './airspaceSection';
import {
  renderCaption,
  renderFacts,
  renderNotice,
  renderSection,
  renderTable,
  renderUserText,
} from './blocks';
import { createDocument } from './createDocument';
import type { DocumentContext, PrintableDocument } from './createDocument';
import { renderFlightMap } from './flightMap';
import { renderIncidentsSection } from './flightTables';
import type { Content } from './html';

function renderFlightFacts(
  { store, profile, formatter }: DocumentContext,
  flight: Flight,
): Content {
  const drone = store.listRecords('drone').find(({ id }) => id === flight.droneId);
  const isOwnFlight = flight.pilotId === profile.id;
  const describeTime = (instant: string | null): string | null =>
    instant && describeSiteTime(flight, formatter, instant);
  return renderFacts([
    {
      label: i18n.t('flights.fields.pilot'),
      value: flight.pilotName || (isOwnFlight && profile.name),
    },
    {
      label: i18n.t('reports.document.operatorNumber'),
      value: isOwnFlight && profile.operatorRegNo,
    },
    { label: i18n.t('flights.fields.drone'), value: flight.droneName },
    { label: i18n.t('fleet.drone.serial'), value: drone?.serial },
    { label: i18n.t('flights.fields.plannedStart'), value: describeTime(flight.plannedStart) },
    {
      label: i18n.t('flights.fields.plannedDuration'),
      value: formatter.formatDuration(flight.durationMin),
    },
    { label: i18n.t('flights.fields.takeOff'), value: describeTime(flight.actualStart) },
    { label: i18n.t('flights.fields.landing'), value: describeTime(flight.actualEnd) },
    { label: i18n.t('flights.fields.area'), value: describeArea(flight.geometry, formatter) },
    {
      label: i18n.t('reports.map.centre'),
      value: formatCoordinates(getAreaCenter(flight.geometry)),
    },
    { label: i18n.t('flights.fields.maxHeight'), value: formatter.formatHeight(flight.maxHeightM) },
    {
      label: i18n.t('flights.fields.category'),
      value: i18n.t(`common.category.${flight.category}`),
    },
    {
      label: i18n.t('flights.fields.flownTime'),
      value: flight.status === 'completed' && formatter.formatDuration(getFlownMinutes(flight)),
    },
    { label: i18n.t('flights.fields.batteries'), value: flight.batteries?.toString() },
    { label: i18n.t('flights.fields.purpose'), value: flight.purpose },
  ]);
}

function renderFlownWhileWarning({ flownWhile }: Flight): Content {
  if (!flownWhile) return null;
  const status = i18n.t(`common.flightStatus.${flownWhile}`);
  return renderNotice('warning', i18n.t('flights.flownWhile', { status }), []);
}

function renderWeatherSnapshot(
  snapshot: WeatherSnapshot,
  formatter: Formatter,
  timeZone: string,
): Content {
  const level = getWeatherLevel(snapshot.warnings, snapshot.stale);
  const warnings = describeWeatherWarnings(snapshot.warnings, i18n.t, formatter, timeZone);
  return [
    renderNotice(
      WEATHER_APPEARANCES[level].tone,
      describeWeatherLevel(level, i18n.t),
      warnings.map(({ text }) => text),
    ),
    renderFacts(listWeatherSnapshotRows(snapshot, i18n.t, formatter, timeZone)),
  ];
}

function renderWeatherSections(flight: Flight, formatter: Formatter): Content {
  const timeZone = getSiteTimeZone(flight.geometry);
  const sections = [
    {
      title: i18n.t('flights.weatherAtSubmit'),
      snapshot: parseWeatherSnapshot(flight.weatherSnapshot),
    },
    {
      title: i18n.t('flights.weatherAtStart'),
      snapshot: parseWeatherSnapshot(flight.startWeatherSnapshot),
    },
  ].flatMap(({ title, snapshot }) =>
    snapshot
      ? renderSection(title, renderWeatherSnapshot(snapshot, formatter, timeZone), {
          isUnbroken: true,
        })
      : [],
  );
  return sections.length > 0
    ? sections
    : renderSection(
        i18n.t('briefing.topics.weather'),
        renderCaption(i18n.t('reports.document.noWeather')),
      );
}

function renderChecklist(
  flight: Flight,
  run: ChecklistRun | undefined,
  formatter: Formatter,
): Content {
  if (!run) return renderCaption(i18n.t('reports.checklist.notStarted'));
  const state = run.completedAt
    ? i18n.t('checklists.completed', { time: describeSiteTime(flight, formatter, run.completedAt) })
    : i18n.t('reports.checklist.notCompleted');
  return [
    renderTable(run.items, [
      { title: i18n.t('reports.checklist.item'), widthPercent: 55, renderCell: ({ text }) => text },
      {
        title: i18n.t('reports.checklist.checked'),
        widthPercent: 10,
        renderCell: ({ checked }) => i18n.t(checked ? 'common.yes' : 'common.no'),
      },
      { title: i18n.t('checklists.note'), renderCell: ({ note }) => renderUserText(note) },
    ]),
    renderCaption(state),
  ];
}

/** `zones` are the cached zones around the flight's area. */
export function createFlightReport(
  context: DocumentContext,
  flight: Flight,
  zones: ZoneFeature[],
): PrintableDocument {
  const { store, formatter } = context;
  const runs = store.listRecords('checklistRun').filter(run => run.flightId === flight.id);
  const incidents = store
    .listRecords('incident')
    .filter(({ flightIds }) => flightIds.includes(flight.id));
  const summary = [
    i18n.t(`common.flightStatus.${flight.status}`),
    describeSiteTime(flight, formatter),
    flight.site?.municipality,
  ];
  return createDocument(context, {
    kindName: i18n.t('reports.kinds.flight.name'),
    subject: flight.title,
    subtitle: summary.filter(Boolean).join(' · '),
    body: [
      renderFlownWhileWarning(flight),
      renderFlightFacts(context, flight),
      renderSection(i18n.t('reports.map.title'), renderFlightMap(flight, zones, formatter), {
        isUnbroken: true,
      }),
      renderAirspaceSection(flight, formatter),
      renderWeatherSections(flight, formatter),
      CHECKLIST_PHASES.map(phase =>
        renderSection(
          i18n.t(`checklists.phases.${phase}`),
          renderChecklist(flight, findLatestChecklistRun(runs, phase), formatter),
        ),
      ),
      flight.notes && renderSection(i18n.t('flights.fields.notes'), renderUserText(flight.notes)),
      incidents.length > 0 && renderIncidentsSection(context, incidents),
    ],
  });
}
