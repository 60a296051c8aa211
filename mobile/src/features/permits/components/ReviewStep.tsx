import { isExemptFromUrbanNotice, isPreFlightStatus } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Row } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks';
import { useRecord } from '../../../store';
import type { FormSection } from '../formSections';
import { useFlightPermits } from '../hooks/useFlightPermits';
import { FormSectionList } from './FormSectionList';

export function ReviewStep({
  flight,
  sections,
}: {
  flight: Flight;
  sections: FormSection[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const drone = useRecord('drone', flight.droneId);
  const { finding } = useFlightPermits(flight);
  return (
    <>
      {!finding && isPreFlightStatus(flight.status) && (
        <Banner message={t('permits.alreadyFiled')} />
      )}
      {isExemptFromUrbanNotice(drone, flight.category) && <Banner message={t('permits.exempt')} />}
      {flight.teamId !== null && <Banner message={t('permits.teamOperator')} />}
      <FormSectionList sections={sections} />
      <Row align="stretch">
        <Button
          compact
          fill
          variant="secondary"
          label={t('briefing.actions.Profile')}
          onPress={() => navigation.navigate('Profile')}
        />
        <Button
          compact
          fill
          variant="secondary"
          label={t('permits.openFlight')}
          onPress={() =>
            navigation.navigate('FlightDetails', { flightId: flight.id }, { pop: true })
          }
        />
      </Row>
    </>
  );
}
