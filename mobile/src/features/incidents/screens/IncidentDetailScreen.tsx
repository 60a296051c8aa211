import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../../../components/common';
import { useRecordEditor } from '../../../components/form';
import type { ScreenProps } from '../../../navigation/types';
import { useRecord, useRecordStore } from '../../../store';
import { IncidentDetailView } from './IncidentDetailScreen.view';

export function IncidentDetailScreen({
  route,
  navigation,
}: ScreenProps<'IncidentDetail'>): ReactNode {
  const { t } = useTranslation();
  const { incidentId } = route.params;
  const store = useRecordStore();
  const incident = useRecord('incident', incidentId);
  const editor = useRecordEditor('incident', incident, false);
  if (!incident) return <MissingRecordScreen title={t('incidents.detailTitle')} />;

  return (
    <IncidentDetailView
      incident={incident}
      canEdit={store.isOwnRecord(incidentId)}
      onEdit={() => navigation.navigate('IncidentForm', { incidentId })}
      onDelete={() =>
        editor.deleteRecord({
          title: t('incidents.deleteTitle'),
          message: t('incidents.deleteMessage'),
        })
      }
      onOpenFlight={flightId => navigation.navigate('FlightDetails', { flightId })}
    />
  );
}
