import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { usePdfSharing } from '../hooks/usePdfSharing';
import { useReportExport } from '../hooks/useReportExport';
import { useReportSelection } from '../hooks/useReportSelection';
import { ReportsView } from './ReportsScreen.view';

export function ReportsScreen({ route }: ScreenProps<'Reports'>): ReactNode {
  const selection = useReportSelection(route.params);
  const { lastReport, exportReport } = useReportExport();
  const shareAsPdf = usePdfSharing();
  return (
    <ReportsView
      selection={selection}
      lastReport={lastReport}
      onExport={exportReport}
      onShareAgain={shareAsPdf}
    />
  );
}
