import type { Incident } from '@vencejo/core';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Header, Screen } from '../../../components/common';
import { Button, EmptyState } from '../../../components/ui';
import { ExportButton } from '../components/ExportButton';
import { IncidentCard } from '../components/IncidentCard';

interface IncidentsViewProps {
  incidents: Incident[];
  onAdd(): void;
  onOpen(incidentId: string): void;
}

export function IncidentsView({ incidents, onAdd, onOpen }: IncidentsViewProps): ReactNode {
  const { t } = useTranslation();
  const addAction = { label: t('flights.actions.incident'), onPress: onAdd };
  const footer = incidents.length > 0 && (
    <>
      <ExportButton label={t('incidents.export.history')} incidents={incidents} />
      <Button icon={Plus} {...addAction} />
    </>
  );
  return (
    <Screen scrollable={false} header={<Header title={t('incidents.title')} />} footer={footer}>
      <CardList
        items={incidents}
        renderCard={incident => (
          <IncidentCard incident={incident} onPress={() => onOpen(incident.id)} />
        )}
        emptyState={
          <EmptyState
            icon={TriangleAlert}
            title={t('incidents.empty.title')}
            hint={t('incidents.empty.hint')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
