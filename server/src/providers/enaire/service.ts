import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { z } from 'zod';
import type { Settings } from '../../settings';
import { toObject } from './attributes';
import { assertGeographicReference, assertNoServiceError, isTruncated } from './document';
import { COORDINATE_DECIMALS } from './geometry';
import { ENAIRE_ATTRIBUTION } from './types';
import type { AirspaceSource, Attributes, Dataset } from './types';

export type EnaireSettings = Pick<Settings, Extract<keyof Settings, `AIRSPACE_${string}`>>;

export interface EnaireClient {
  /** Verifies the service's layers. Their pages are requested as the datasets are consumed. */
  openSource(
    source: AirspaceSource,
    signal: AbortSignal,
  ): Promise<{ attribution: string; datasets: Dataset[] }>;
}

interface ServiceLayer {
  id: number;
  /** Absent where ENAIRE documents no name. Such a layer is recognised by its fields alone. */
  expectedName?: string;
}

interface Service {
  pathSetting: Extract<keyof Settings, `AIRSPACE_${string}_PATH`>;
  layers: ServiceLayer[];
  /** Chosen to keep a page to a few megabytes. */
  pageSize: number;
}

type DocumentLoader = (path: string, parameters?: Record<string, string>) => Promise<Attributes>;

const SERVICES: Record<AirspaceSource, Service> = {
  // All NOTAMs fit in one page, so a cancellation cannot shift another one between pages.
  notam: { pathSetting: 'AIRSPACE_NOTAM_PATH', layers: [{ id: 1 }], pageSize: 2000 },
  aero: {
    pathSetting: 'AIRSPACE_ZONES_PATH',
    layers: [{ id: 2, expectedName: 'ZGUAS_Aero' }],
    pageSize: 500,
  },
  danger: { pathSetting: 'AIRSPACE_VIEWER_PATH', layers: [{ id: 10 }, { id: 2 }], pageSize: 500 },
  infrastructure: {
    pathSetting: 'AIRSPACE_ZONES_PATH',
    layers: [{ id: 0, expectedName: 'ZGUAS_Infraestructuras' }],
    pageSize: 250,
  },
  nature: { pathSetting: 'AIRSPACE_NATURE_PATH', layers: [{ id: 0 }, { id: 1 }], pageSize: 25 },
};

const RETRY_COUNT = 3;

const QUERY_PARAMETERS = {
  where: '1=1',
  outFields: '*',
  returnGeometry: 'true',
  outSR: '4326',
  geometryPrecision: String(COORDINATE_DECIMALS),
  orderByFields: 'OBJECTID',
};

const serviceMetadataSchema = z.object({
  copyrightText: z.string().trim().nullish(),
  layers: z.array(z.object({ id: z.number(), name: z.string() })).default([]),
});

async function fetchDocument(url: URL, signal: AbortSignal): Promise<Attributes> {
  const response = await fetch(url, { signal, redirect: 'manual' }).catch((cause: Error) => {
    throw new Error(`${url.pathname} did not answer (${String(cause.cause ?? cause)})`, { cause });
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new Error(`${url.pathname} answered HTTP ${response.status}`);
  }
  const body: unknown = await response.json().catch((cause: Error) => {
    const contentType = response.headers.get('content-type');
    throw new Error(`${url.pathname} sent no valid JSON (${contentType}; ${cause.name})`, {
      cause,
    });
  });
  const document = toObject(body);
  assertNoServiceError(document, url.pathname);
  return document;
}

/** Uses a timer because Node 20 can garbage-collect an `AbortSignal.timeout` given to `any`. */
function fetchWithTimeout(url: URL, timeoutMs: number, signal: AbortSignal): Promise<Attributes> {
  const timeout = new AbortController();
  const timer = setTimeout(
    () => timeout.abort(new DOMException(`exceeded ${timeoutMs} ms`, 'TimeoutError')),
    timeoutMs,
  );
  return fetchDocument(url, AbortSignal.any([signal, timeout.signal])).finally(() =>
    clearTimeout(timer),
  );
}

async function* readLayerFeatures(
  loadDocument: DocumentLoader,
  layerPath: string,
  pageSize: number,
): AsyncGenerator {
  let offset = 0;
  let previousFirstFeature = '';
  let hasNextPage = true;
  while (hasNextPage) {
    const page = await loadDocument(`${layerPath}/query`, {
      ...QUERY_PARAMETERS,
      resultOffset: String(offset),
      resultRecordCount: String(pageSize),
    });
    const { features } = page;
    if (!Array.isArray(features)) throw new Error(`${layerPath} sent a page without "features"`);
    assertGeographicReference(page, layerPath);
    const firstFeature = JSON.stringify(features.slice(0, 1));
    if (firstFeature === previousFirstFeature) {
      throw new Error(`${layerPath} repeated a page at resultOffset ${offset}`);
    }
    previousFirstFeature = firstFeature;
    offset += features.length;
    hasNextPage = isTruncated(page) || features.length === pageSize;
    // Removing each feature from the page lets it be collected as soon as it is stored.
    while (features.length > 0) yield features.shift();
  }
}

function assertLayerName(path: string, { id, expectedName }: ServiceLayer, name?: string): void {
  if (name === undefined) throw new Error(`${path} has no layer ${id}`);
  if (expectedName && name !== expectedName) {
    throw new Error(`Layer ${id} of ${path} is named "${name}"; expected "${expectedName}"`);
  }
}

/** Null when `AIRSPACE_URL` is not set. */
export function createEnaireClient(settings: EnaireSettings): EnaireClient | null {
  if (!settings.AIRSPACE_URL) return null;
  // ENAIRE's firewall rejects parallel requests. The queue is per request, not per source, so that
  // NOTAMs never wait for a whole nature refresh.
  const runSerially = pLimit(1);

  function createDocumentLoader(signal: AbortSignal): DocumentLoader {
    return (path, parameters) => {
      const url = new URL(`${settings.AIRSPACE_URL}${path}`);
      url.search = new URLSearchParams({ ...parameters, f: 'json' }).toString();
      const attemptRequest = (): Promise<Attributes> =>
        fetchWithTimeout(url, settings.AIRSPACE_TIMEOUT_MS, signal);
      return pRetry(() => runSerially(attemptRequest), {
        retries: RETRY_COUNT,
        minTimeout: settings.AIRSPACE_RETRY_DELAY_MS,
        signal,
      });
    };
  }

  return {
    async openSource(source, signal) {
      const { pathSetting, layers, pageSize } = SERVICES[source];
      const path = settings[pathSetting];
      const loadDocument = createDocumentLoader(signal);
      const metadata = serviceMetadataSchema.parse(await loadDocument(path));
      const datasets = layers.map(layer => {
        assertLayerName(path, layer, metadata.layers.find(({ id }) => id === layer.id)?.name);
        const name = `${path}/${layer.id}`;
        return { name, features: readLayerFeatures(loadDocument, name, pageSize) };
      });
      return { attribution: metadata.copyrightText || ENAIRE_ATTRIBUTION, datasets };
    },
  };
}
