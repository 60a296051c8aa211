import type { Bbox, LonLat } from '@vencejo/core';
import { zipSync } from 'fflate';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { buildCircleRing, buildUasZone, SAMPLE_ATTRIBUTION } from '../../../dev/providers/enaire';
import { importAirspaceFiles } from '../../src/features/airspace/importFiles';
import { startAirspaceHarness } from './support';

const { server, getAirspace } = await startAirspaceHarness();

function buildDocument(attributes = {}, center: LonLat = [-3, 40], members = {}) {
  const zone = buildUasZone({ name: 'Ocaña', ...attributes }, buildCircleRing(center, 20_000));
  return JSON.stringify({ features: [zone], ...members });
}

async function writeInputFile(contents: string | Uint8Array) {
  const path = join(server.context.settings.FILES_DIR, randomUUID());
  await writeFile(path, contents);
  return path;
}

async function importContents(...contents: (string | Uint8Array)[]) {
  return importAirspaceFiles(
    server.context,
    'aero',
    await Promise.all(contents.map(writeInputFile)),
  );
}

async function getGeozonesState(bbox: Bbox = [-3, 40, -2.95, 40.05]) {
  return (await getAirspace(bbox)).layers.geozones;
}

const DOCUMENT = buildDocument();
const ARCHIVE = zipSync({
  'ZGUAS/Aero.JSON': Buffer.from(DOCUMENT),
  '__MACOSX/ZGUAS/._Aero.JSON': Buffer.from('resource fork'),
  'LEEME.txt': Buffer.from('texto'),
});

describe('importAirspaceFiles', () => {
  it.each([
    ['plain JSON', `${DOCUMENT}\r\n`],
    ['a byte order mark', `\ufeff${DOCUMENT}`],
    ['gzip', gzipSync(DOCUMENT)],
    ['a zip archive with other entries', ARCHIVE],
  ])('reads %s', async (_name, contents) => {
    await importContents(contents);
    expect((await getAirspace()).features).toMatchObject([{ properties: { name: 'Ocaña' } }]);
  });

  it.each([
    ['an empty file', '', 'holds no Esri JSON or GeoJSON features'],
    ['truncated JSON', DOCUMENT.slice(0, -2), 'not complete, valid UTF-8 JSON'],
    ['truncated gzip', gzipSync(DOCUMENT).subarray(0, -20), 'unexpected end of file'],
    ['a truncated archive', ARCHIVE.subarray(0, 300), 'not a readable zip archive'],
    ['an archive without JSON', zipSync({ 'a.shp': Buffer.from('a') }), 'no .json or .geojson'],
    ['Latin-1 text', Buffer.from(DOCUMENT, 'latin1'), 'UTF-8'],
    ['a service error', '{"error":{"code":500,"message":"Not found"}}', '500 Not found'],
    [
      'one page of several',
      buildDocument({}, [-3, 40], { exceededTransferLimit: true }),
      'remaining result pages',
    ],
    ['another source', buildDocument({ identifier: 'INF0224' }), 'does not hold source "aero"'],
    ['an unreadable date', buildDocument({ updateDateTime: '01/02/2025' }), 'not ISO 8601'],
    ['only urban polygons', buildDocument({ identifier: 'NPDRID' }), 'urban polygons'],
  ])('refuses %s and keeps the stored copy', async (_name, contents, expectedMessage) => {
    await importContents(buildDocument({ name: 'old' }));
    await expect(importContents(contents)).rejects.toThrow(expectedMessage);
    expect((await getAirspace()).features).toMatchObject([{ properties: { name: 'old' } }]);
  });

  it('keeps the attribution of mirrored danger areas beside an import', async () => {
    await server.runJob('airspace-danger');
    await importContents(DOCUMENT);
    expect((await getGeozonesState())?.attribution).toContain(SAMPLE_ATTRIBUTION);
  });

  it('stores a zone that is in two files once', async () => {
    expect((await importContents(DOCUMENT, DOCUMENT)).zoneCount).toBe(1);
  });

  it('dates the copy by the oldest edition among its files', async () => {
    const editions = ['2025-06-12T10:00:00', '2025-05-14T11:34:53'];
    await importContents(...editions.map(updateDateTime => buildDocument({ updateDateTime })));
    expect(await getGeozonesState()).toMatchObject({
      status: 'stale',
      updatedAt: '2025-05-14T11:34:53.000Z',
    });
  });

  it.each<[string, Bbox, string]>([
    ['inside a file', [1, 41, 1.05, 41.05], 'fresh'],
    ['across the edge of a file', [-3, 40, -2, 41], 'unavailable'],
    ['between two files', [-1, 40.5, -0.95, 40.55], 'unavailable'],
  ])('reports the status of a box %s', async (_name, bbox, status) => {
    await importContents(DOCUMENT, buildDocument({}, [1, 41]));
    expect(await getGeozonesState(bbox)).toMatchObject({ status });
  });
});

describe('the import command', () => {
  it('needs no setting but DATABASE_URL', { timeout: 60_000 }, async () => {
    const script = join(import.meta.dirname, '../../src/cli/importAirspace.ts');
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', script, '--source', 'aero', await writeInputFile(DOCUMENT)],
      { env: { ...process.env, DATABASE_URL: server.context.settings.DATABASE_URL } },
    );
    expect(stdout).toContain('aero: 1 zones, imported');
    expect(await getGeozonesState()).toMatchObject({
      attribution: expect.stringContaining('ENAIRE'),
    });
  });
});
