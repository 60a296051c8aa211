import { getLayerStatus } from '@vencejo/core';
import type { Database } from '../../db/client';
import type { AirspaceSourceRow } from '../../db/schema/airspace';
import type { EnaireSettings } from '../../providers/enaire/service';
import { enaireSettingsShape } from '../../providers/enaire/settings';
import { AIRSPACE_SOURCES } from '../../providers/enaire/types';
import type { AirspaceSource } from '../../providers/enaire/types';
import { parseSettings, settingsSchema } from '../../settings';
import type { AirspaceContext, ReplacementReport } from './replaceSource';

const commandSettingsSchema = settingsSchema
  .pick({ GEODATA_DIR: true, AIRSPACE_URL: true })
  .extend(enaireSettingsShape);

export function createCommandContext(db: Database): AirspaceContext & { settings: EnaireSettings } {
  return {
    db,
    settings: parseSettings(commandSettingsSchema, process.env),
    getNow: () => new Date(),
  };
}

export function parseSourceOption(value: string | undefined): AirspaceSource {
  const source = AIRSPACE_SOURCES.find(name => name === value);
  if (!source) throw new Error(`--source must be one of: ${AIRSPACE_SOURCES.join(', ')}`);
  return source;
}

export function formatStoredCopy(copy: AirspaceSourceRow, now: Date): string {
  const updatedAt = copy.updatedAt.toISOString();
  const status = getLayerStatus(
    copy.source === 'notam' ? 'notams' : 'geozones',
    updatedAt,
    now.getTime(),
  );
  const extents = copy.extents?.map(extent => extent.map(degrees => degrees.toFixed(2)).join(','));
  return [
    `${copy.source}: ${copy.zoneCount} zones, ${extents ? 'imported' : 'mirrored'}`,
    `  dated: ${updatedAt} (${status === 'fresh' ? status : 'stale: checks are incomplete'})`,
    `  covers: ${extents?.join(' and ') ?? 'all of Spain'}`,
    `  rejected features: ${copy.rejections.length}`,
    ...copy.rejections.map(reason => `    ${reason}`),
  ].join('\n');
}

export function formatReplacement(report: ReplacementReport, now: Date): string {
  return `${formatStoredCopy(report, now)}\n  replaced zones: ${report.previousZoneCount ?? 0}`;
}
