import type { Flight } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValueRow } from '../../../components/ui';
import { useProfile } from '../../../store';

export function PilotField({ flight }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  return <KeyValueRow label={t('flights.fields.pilot')} value={flight.pilotName || profile.name} />;
}
