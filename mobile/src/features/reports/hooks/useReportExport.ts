import type { ReportKind } from '@vencejo/core';
import { useRef } from 'react';
import { useDevice } from '../../../device';
import { useRecordStore, useUnreadableDroneMinutes } from '../../../store';
import { useAirspaceCache } from '../../airspace';
import { useLimitGate, useReportClaim } from '../../plans';
import type { PrintableDocument } from '../documents/createDocument';
import { createEquipmentReport } from '../documents/equipmentReport';
import { createFlightReport } from '../documents/flightReport';
import { createLogbookReport } from '../documents/logbookReport';
import { createPilotReport } from '../documents/pilotReport';
import { useDocumentContext } from './useDocumentContext';
import { useLastReport } from './useLastReport';
import { usePdfSharing } from './usePdfSharing';
import type { ReportRequest } from './useReportSelection';

interface ReportExport {
  lastReport: PrintableDocument | null;
  /** Makes a report, counts it against the plan and shares it. */
  exportReport(request: ReportRequest): Promise<void>;
}

export function useReportExport(): ReportExport {
  const { createId } = useDevice();
  const store = useRecordStore();
  const unreadable = useUnreadableDroneMinutes();
  const context = useDocumentContext();
  const airspaceCache = useAirspaceCache();
  const { ensureAllowance } = useLimitGate();
  const claimReport = useReportClaim();
  const shareAsPdf = usePdfSharing();
  const { lastReport, saveLastReport } = useLastReport();
  // The server may have counted a claim whose response was lost, so the next attempt reuses its id.
  const unconfirmedClaimId = useRef<string | null>(null);

  async function createReport(request: ReportRequest): Promise<PrintableDocument> {
    await store.loadHistory();
    switch (request.kind) {
      case 'flight': {
        const { geometry, zoneHits } = request.flight;
        const zones = zoneHits.length > 0 ? await airspaceCache.loadZones(geometry) : [];
        return createFlightReport(context, request.flight, zones);
      }
      case 'logbook':
        return createLogbookReport(context, request.scope);
      case 'pilot':
        return createPilotReport(context, request.scope);
      case 'equipment': {
        const unreadableMinutes = unreadable?.minutesByDrone[request.drone.id] ?? 0;
        return createEquipmentReport(context, { ...request, unreadableMinutes });
      }
    }
  }

  async function claimAndSave(report: PrintableDocument, kind: ReportKind): Promise<boolean> {
    unconfirmedClaimId.current ??= createId();
    if (!(await claimReport({ id: unconfirmedClaimId.current, kind }))) return false;
    unconfirmedClaimId.current = null;
    await saveLastReport(report);
    return true;
  }

  return {
    lastReport,
    async exportReport(request) {
      if (unconfirmedClaimId.current === null && !(await ensureAllowance('reports'))) return;
      // Building a long logbook blocks the thread, so the button's spinner is drawn first.
      await new Promise(resolve => requestAnimationFrame(resolve));
      const report = await createReport(request);
      await shareAsPdf(report, { authorizeSharing: () => claimAndSave(report, request.kind) });
    },
  };
}
