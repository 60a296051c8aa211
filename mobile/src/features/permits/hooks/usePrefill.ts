import type { Flight } from '@vencejo/core';
import { useTranslation } from 'react-i18next';
import { mailPermitSummary } from '../../../api/permits';
import { showToast } from '../../../feedback';
import { useIsOnline } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import { useApi } from '../../../session';
import { useProfile, useRecord, useRecords, useUser } from '../../../store';
import { useSite } from '../../airspace';
import { buildFormSections, formatSigningSteps, formatSummary } from '../formSections';
import type { FormSection } from '../formSections';

export interface ReadyPrefill {
  status: 'ready';
  sections: FormSection[];
  summary: string;
  mailSummary(): Promise<void>;
}
export type Prefill = ReadyPrefill | { status: 'offline' } | { status: 'loading' };

/** The official form's values for `flight`. The server supplies its municipality and province. */
export function usePrefill(flight: Flight): Prefill {
  const { t } = useTranslation();
  const api = useApi();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const { email } = useUser();
  const profile = useProfile();
  const drone = useRecord('drone', flight.droneId);
  const credentials = useRecords('credential');
  const { site, isLoading } = useSite(flight.geometry, flight);
  if (!isOnline) return { status: 'offline' };
  if (isLoading) return { status: 'loading' };

  const sections = buildFormSections({
    flight: { ...flight, site },
    drone,
    profile,
    email,
    credentials,
  });
  const summary = formatSummary(flight, sections, formatter);
  return {
    status: 'ready',
    sections,
    summary,
    async mailSummary() {
      await mailPermitSummary(api, {
        flightTitle: flight.title,
        summary: `${summary}\n\n${formatSigningSteps()}`,
        language: formatter.language,
      });
      showToast(t('permits.mailSent', { email }));
    },
  };
}
