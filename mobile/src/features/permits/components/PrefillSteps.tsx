import type { Flight } from '@vencejo/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState } from '../../../components/ui';
import { usePrefill } from '../hooks/usePrefill';
import { CopyStep } from './CopyStep';
import { ReviewStep } from './ReviewStep';
import { SignStep } from './SignStep';

/** The three wizard steps that use the pre-filled values. */
export function PrefillSteps({
  step,
  flight,
}: {
  step: 'review' | 'copy' | 'sign';
  flight: Flight;
}): ReactNode {
  const { t } = useTranslation();
  const prefill = usePrefill(flight);
  if (step === 'sign') return <SignStep prefill={prefill} />;
  if (prefill.status === 'loading') return <LoadingState label={t('common.loading')} />;
  if (prefill.status === 'offline')
    return (
      <EmptyState
        icon={CloudOff}
        tone="neutral"
        title={t('common.needsConnection')}
        hint={t('permits.offlineHint')}
      />
    );
  return step === 'review' ? (
    <ReviewStep flight={flight} sections={prefill.sections} />
  ) : (
    <CopyStep prefill={prefill} />
  );
}
