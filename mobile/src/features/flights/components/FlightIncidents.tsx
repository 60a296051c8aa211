import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow, Section } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import { useRecords } from '../../../store';

export function FlightIncidents({ flightId }: { flightId: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const incidents = useRecords('incident').filter(incident =>
    incident.flightIds.includes(flightId),
  );
  return (
    <Section title={t('flights.log.incidents')} count={incidents.length}>
      {incidents.length > 0 && (
        <ListCard>
          {incidents.map(({ id, date, description }) => (
            <ListRow
              key={id}
              icon={TriangleAlert}
              tone="warning"
              title={formatter.formatDate(date)}
              subtitle={description}
              onPress={() => navigation.navigate('IncidentForm', { incidentId: id })}
            />
          ))}
        </ListCard>
      )}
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
