import { hasFlightChangedSinceFiling } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import { describeFinding } from '../../briefing';
import { useFlightPermits } from '../hooks/useFlightPermits';

/** Warns of a missed deadline, a refusal, or a flight that no longer matches its notice. */
export function NoticeWarnings({ flight }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { finding, permitInPreparation } = useFlightPermits(flight);
  if (!finding) return null;
  return (
    <>
      {finding.level === 'high' && (
        <Banner
          tone="danger"
          message={
            finding.code === 'noticeLate'
              ? t('permits.tooLate')
              : describeFinding(finding, formatter)
          }
        />
      )}
      {permitInPreparation && hasFlightChangedSinceFiling(flight, permitInPreparation) && (
        <Banner tone="warning" message={t('permits.changedSinceCopy')} />
      )}
    </>
  );
}
