import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { useDevice } from '../../../device';
import { getAccountPath, useUser } from '../../../store';
import type { PrintableDocument } from '../documents/createDocument';

const storedReportSchema = z.object({
  title: z.string(),
  byline: z.string(),
  fileName: z.string(),
  html: z.string(),
});

/** Keeps the latest report on the phone, so that dismissing the share sheet does not waste it. */
export function useLastReport(): {
  lastReport: PrintableDocument | null;
  saveLastReport(report: PrintableDocument): Promise<void>;
} {
  const { files } = useDevice();
  const queryClient = useQueryClient();
  const path = getAccountPath(useUser().id, 'last-report.json');
  const queryKey = ['lastReport', path];
  const { data } = useQuery({
    queryKey,
    async queryFn() {
      const text = await files.readText(path);
      return text === null ? null : storedReportSchema.parse(JSON.parse(text));
    },
    staleTime: Infinity,
    gcTime: 0,
  });

  return {
    lastReport: data ?? null,
    async saveLastReport(report) {
      queryClient.setQueryData(queryKey, report);
      // The report is already counted, so a failed write must not prevent sharing it.
      await files.writeText(path, JSON.stringify(report)).catch(() => undefined);
    },
  };
}
