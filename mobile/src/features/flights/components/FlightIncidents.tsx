import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks';
import { useRecords } from '../../../store';
import { IncidentCard } from '../../incidents';

export function FlightIncidents({ flightId }: { flightId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const incidents = useRecords('incident').filter(incident =>
    incident.flightIds.includes(flightId),
  );
  return (
    <Section title={t('flights.log.incidents')} count={incidents.length}>
      {incidents.map(incident => (
        <IncidentCard
          key={incident.id}
          incident={incident}
          onPress={() => navigation.navigate('IncidentDetail', { incidentId: incident.id })}
        />
      ))}
      <Button
        compact
        variant="secondary"
        icon={Plus}
        label={t('flights.actions.incident')}
        onPress={() => navigation.navigate('IncidentForm', { flightId })}
      />
    </Section>
  );
}
