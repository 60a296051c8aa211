import { REPORT_KINDS } from '@vencejo/core';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../../components/common';
import { Button, Card, ChipGroup, FieldMessage, Stack, Text } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import { LimitNotice } from '../../plans';
import { ReportFields } from '../components/ReportFields';
import type { PrintableDocument } from '../documents/createDocument';
import type { ReportRequest, ReportSelection } from '../hooks/useReportSelection';

interface ReportsViewProps {
  selection: ReportSelection;
  lastReport: PrintableDocument | null;
  onExport(request: ReportRequest): Promise<void>;
  onShareAgain(report: PrintableDocument): Promise<void>;
}

function TotalsLine({
  selection: { kind, drone, totals },
}: Pick<ReportsViewProps, 'selection'>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (kind === 'flight' || (kind === 'equipment' && !drone)) return null;
  const flightCount = t('logbook.flightCount', { count: totals.flightCount });
  const flownTime = t('logbook.totalTime', {
    duration: formatter.formatDuration(totals.flownMinutes),
  });
  return (
    <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
      {totals.flightCount > 0 ? `${flightCount} · ${flownTime}` : t('reports.noFlights')}
    </Text>
  );
}

export function ReportsView({
  selection,
  lastReport,
  onExport,
  onShareAgain,
}: ReportsViewProps): ReactNode {
  const { t } = useTranslation();
  const { kind, request, updateOptions } = selection;
  const footer = (
    <>
      <TotalsLine selection={selection} />
      <Button
        icon={FileText}
        label={t('reports.create')}
        disabled={!request}
        onPress={() => request && onExport(request)}
      />
    </>
  );
  return (
    <Screen background="surface" header={<Header title={t('reports.title')} />} footer={footer}>
      <LimitNotice limit="reports" />
      <Stack gap="xs">
        <ChipGroup
          label={t('reports.kind')}
          options={REPORT_KINDS.map(value => ({ value, label: t(`reports.kinds.${value}.name`) }))}
          value={kind}
          onChange={value => updateOptions({ kind: value })}
        />
        <FieldMessage hint={t(`reports.kinds.${kind}.hint`)} />
      </Stack>
      <ReportFields selection={selection} />
      {lastReport && (
        <Card>
          <Stack gap="xs">
            <Text variant="captionStrong" color="textSecondary">
              {t('reports.lastReport')}
            </Text>
            <Text variant="bodyStrong">{lastReport.title}</Text>
            <Text variant="caption" color="textSecondary">
              {lastReport.byline}
            </Text>
          </Stack>
          <Button
            compact
            variant="tinted"
            icon={Share2}
            label={t('reports.shareAgain')}
            onPress={() => onShareAgain(lastReport)}
          />
        </Card>
      )}
    </Screen>
  );
}
