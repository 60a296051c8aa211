import type { FlightFilter } from '@vencejo/core';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Screen, TabHeader } from '../../../components/common';
import { EmptyState, IconButton, Row, Text } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import { FlightCard } from '../../flights';
import { LogbookFilters } from '../components/LogbookFilters';
import type { Logbook } from '../hooks/useLogbook';

interface LogbookViewProps {
  logbook: Logbook;
  filter: FlightFilter;
  onChangeFilter(filter: FlightFilter): void;
  onOpenFlight(flightId: string): void;
  onPlanFlight(): void;
  onExport(): void;
}

export function LogbookView({
  logbook,
  filter,
  onChangeFilter,
  onOpenFlight,
  onPlanFlight,
  onExport,
}: LogbookViewProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { flights, flownMinutes, isEmpty } = logbook;

  const actions = (
    <>
      {!isEmpty && (
        <IconButton icon={FileText} label={t('flights.actions.exportPdf')} onPress={onExport} />
      )}
      <IconButton icon={Plus} color="accent" label={t('home.newFlight')} onPress={onPlanFlight} />
    </>
  );
  const totals = (
    <Row wrap justify="space-between">
      <Text variant="bodyStrong">{t('logbook.flightCount', { count: flights.length })}</Text>
      <Text color="textSecondary">
        {t('logbook.totalTime', { duration: formatter.formatDuration(flownMinutes) })}
      </Text>
    </Row>
  );
  const emptyState = isEmpty ? (
    <EmptyState
      icon={BookOpen}
      title={t('logbook.emptyTitle')}
      hint={t('logbook.emptyHint')}
      action={{ label: t('logbook.plan'), onPress: onPlanFlight }}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title={t('logbook.noMatchTitle')}
      hint={t('logbook.noMatchHint')}
      action={{ label: t('logbook.filters.clear'), onPress: () => onChangeFilter({}) }}
    />
  );

  return (
    <Screen scrollable={false} header={<TabHeader title={t('logbook.title')} actions={actions} />}>
      {!isEmpty && <LogbookFilters logbook={logbook} filter={filter} onChange={onChangeFilter} />}
      <CardList
        items={flights}
        header={flights.length > 0 ? totals : undefined}
        emptyState={emptyState}
        renderCard={flight => (
          <FlightCard flight={flight} onPress={() => onOpenFlight(flight.id)} />
        )}
      />
    </Screen>
  );
}
