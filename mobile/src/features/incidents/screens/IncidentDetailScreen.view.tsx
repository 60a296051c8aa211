import { mayRequireOccurrenceReport } from '@vencejo/core';
import type { Incident } from '@vencejo/core';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../../components/common';
import { Banner, Button, IconButton, ListCard, Section } from '../../../components/ui';
import { AttachmentRow } from '../../attachments';
import { RecordSyncNotice } from '../../sync';
import { ExportButton } from '../components/ExportButton';
import { IncidentCard } from '../components/IncidentCard';
import { LinkedFlightRow } from '../components/LinkedFlightRow';
import { OccurrenceNotice } from '../components/OccurrenceNotice';

interface IncidentDetailViewProps {
  incident: Incident;
  canEdit: boolean;
  onEdit(): void;
  onDelete(): Promise<void>;
  onOpenFlight(flightId: string): void;
}

export function IncidentDetailView({
  incident,
  canEdit,
  onEdit,
  onDelete,
  onOpenFlight,
}: IncidentDetailViewProps): ReactNode {
  const { t } = useTranslation();
  const { flightIds, attachments } = incident;
  const editButton = canEdit && (
    <IconButton icon={Pencil} label={t('common.edit')} onPress={onEdit} />
  );
  return (
    <Screen
      header={<Header title={t('incidents.detailTitle')} actions={editButton} />}
      footer={<ExportButton label={t('flights.actions.exportPdf')} incidents={[incident]} />}
    >
      <RecordSyncNotice recordId={incident.id} />
      {!canEdit && <Banner message={t('incidents.readOnly')} />}
      <IncidentCard incident={incident} />
      {mayRequireOccurrenceReport(incident) && <OccurrenceNotice />}
      {flightIds.length > 0 && (
        <Section title={t('incidents.fields.flights')}>
          <ListCard>
            {flightIds.map(id => (
              <LinkedFlightRow key={id} flightId={id} onOpen={() => onOpenFlight(id)} />
            ))}
          </ListCard>
        </Section>
      )}
      {attachments.length > 0 && (
        <Section title={t('incidents.fields.photos')}>
          <ListCard>
            {attachments.map(attachment => (
              <AttachmentRow key={attachment.id} attachment={attachment} />
            ))}
          </ListCard>
        </Section>
      )}
      {canEdit && (
        <Button
          compact
          variant="dangerText"
          icon={Trash2}
          label={t('incidents.delete')}
          onPress={onDelete}
        />
      )}
    </Screen>
  );
}
