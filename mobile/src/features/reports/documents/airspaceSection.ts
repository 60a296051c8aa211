import { isApplyingHit } from '@vencejo/core';
import type { Flight, ZoneHit } from '@vencejo/core';
import { describeSiteTime, i18n } from '../../../i18n';
import type { Formatter } from '../../../i18n';
import { layerColors } from '../../../theme';
import {
  describeLayer,
  describeLayerGaps,
  describeValidity,
  describeVerdict,
  describeZoneAction,
  describeZoneLimits,
  describeZoneName,
  getStoredAirspace,
  getVerdictAppearance,
} from '../../airspace';
import type { AirspaceResult } from '../../airspace';
import { renderCaption, renderNotice, renderSection, renderSwatch, renderTable } from './blocks';
import { html } from './html';
import type { Content } from './html';

function renderVerdict(flight: Flight, result: AirspaceResult, formatter: Formatter): Content {
  const { verdict, isUncertain, isStale, covered, layers, updatedAt } = result;
  const checkedAt = flight.airspaceSnapshot?.checkedAt;
  const dates = [
    checkedAt &&
      i18n.t('reports.airspace.checkedAt', {
        date: describeSiteTime(flight, formatter, checkedAt),
      }),
    updatedAt &&
      i18n.t('airspace.dataFrom', { date: describeSiteTime(flight, formatter, updatedAt) }),
  ];
  const lines = [
    dates.filter(Boolean).join(' · '),
    ...describeLayerGaps(layers),
    covered ? '' : i18n.t('airspace.outsideCoverage'),
    verdict === 'no_published_restriction' ? i18n.t('airspace.unmappedRules') : '',
  ];
  return renderNotice(
    getVerdictAppearance(verdict, isStale).tone,
    describeVerdict(verdict, isUncertain),
    lines.filter(Boolean),
  );
}

function renderHitTable({ hits, layers, timeZone }: AirspaceResult, formatter: Formatter): Content {
  function renderDataTime({ layer }: ZoneHit): Content {
    const state = layers[layer];
    if (!state?.updatedAt) return i18n.t('reports.airspace.unknownDate');
    return [
      formatter.formatDate(state.updatedAt, timeZone),
      renderCaption(formatter.formatTime(state.updatedAt, timeZone)),
      renderCaption(state.status === 'stale' && i18n.t('common.stale')),
    ];
  }

  return renderTable(hits, [
    {
      title: i18n.t('reports.airspace.zone'),
      renderCell: hit => [
        renderSwatch(layerColors[hit.layer]),
        html`<b>${describeZoneName(hit)}</b>`,
        renderCaption(describeLayer(hit.layer)),
      ],
    },
    {
      title: i18n.t('reports.airspace.effect'),
      renderCell: hit => [
        i18n.t(`airspace.applies.${hit.applies}`),
        renderCaption(isApplyingHit(hit) && describeZoneAction(hit)),
      ],
    },
    {
      title: i18n.t('reports.airspace.limits'),
      renderCell: hit => [
        describeZoneLimits(hit, formatter),
        renderCaption(describeValidity(hit, formatter, timeZone)),
        renderCaption(hit.schedule && i18n.t('airspace.schedule', { schedule: hit.schedule })),
      ],
    },
    { title: i18n.t('reports.airspace.dataDate'), widthPercent: 14, renderCell: renderDataTime },
  ]);
}

/** The check that the flight stores, which is never repeated for a report. */
export function renderAirspaceSection(flight: Flight, formatter: Formatter): Content {
  const result = getStoredAirspace(flight);
  const attributions = new Set(Object.values(result.layers).map(state => state.attribution));
  return renderSection(i18n.t('briefing.topics.airspace'), [
    renderVerdict(flight, result, formatter),
    result.hits.length > 0 && renderHitTable(result, formatter),
    [...attributions].map(renderCaption),
  ]);
}
