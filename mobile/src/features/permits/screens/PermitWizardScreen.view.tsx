import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WizardScreen } from '../../../components/common';
import { Button } from '../../../components/ui';
import { FilingFields } from '../components/FilingFields';
import { FlightStep } from '../components/FlightStep';
import { NoticeCard } from '../components/NoticeCard';
import { PrefillSteps } from '../components/PrefillSteps';
import { WIZARD_STEPS } from '../hooks/usePermitWizard';
import type { PermitWizard } from '../hooks/usePermitWizard';

interface PermitWizardViewProps {
  wizard: PermitWizard;
  isOnline: boolean;
}

function StepFooter({ wizard, isOnline }: PermitWizardViewProps): ReactNode {
  const { t } = useTranslation();
  const { step, flight, openStep, saveAndOpenStep } = wizard;
  const continueLabel = t('common.continue');
  const recordAction = { label: t('permits.recordReference'), onPress: () => openStep('record') };
  if (step === 'flight')
    return <Button label={continueLabel} disabled={!flight} onPress={() => openStep('review')} />;
  if (step === 'record')
    return <Button label={t('permits.markSubmitted')} onPress={wizard.markSubmitted} />;
  if (step === 'sign') {
    return (
      <>
        <Button label={continueLabel} onPress={recordAction.onPress} />
        <Button compact variant="text" label={t('permits.finishLater')} onPress={wizard.close} />
      </>
    );
  }
  if (!isOnline) return <Button {...recordAction} />;
  return (
    <>
      <Button
        label={continueLabel}
        onPress={() => saveAndOpenStep(step === 'review' ? 'copy' : 'sign')}
      />
      {step === 'review' && <Button compact variant="text" {...recordAction} />}
    </>
  );
}

function StepContent({ wizard }: Pick<PermitWizardViewProps, 'wizard'>): ReactNode {
  const { t } = useTranslation();
  const { step, flight, permit } = wizard;
  if (step === 'flight' || !flight)
    return <FlightStep selectedId={flight?.id} onSelect={wizard.selectFlight} />;
  const isEntryStep = step === 'review' || step === 'record';
  return (
    <>
      {isEntryStep && <NoticeCard flight={flight} />}
      {step === 'record' ? (
        <>
          <FilingFields control={wizard.control} />
          <Button
            compact
            variant="secondary"
            label={t('permits.reviewAgain')}
            onPress={() => wizard.openStep('review')}
          />
        </>
      ) : (
        <PrefillSteps step={step} flight={flight} />
      )}
      {isEntryStep && permit && (
        <Button
          compact
          variant="dangerText"
          icon={Trash2}
          label={t('permits.delete')}
          onPress={wizard.deletePermit}
        />
      )}
    </>
  );
}

export function PermitWizardView({ wizard, isOnline }: PermitWizardViewProps): ReactNode {
  const { t } = useTranslation();
  const { step } = wizard;
  return (
    <WizardScreen
      title={t('permits.noticeTitle')}
      stepIndex={WIZARD_STEPS.indexOf(step)}
      stepCount={WIZARD_STEPS.length}
      stepTitle={t(`permits.steps.${step}.title`)}
      stepHint={t(`permits.steps.${step}.hint`)}
      onPreviousStep={wizard.goBack}
      footer={<StepFooter wizard={wizard} isOnline={isOnline} />}
    >
      <StepContent wizard={wizard} />
    </WizardScreen>
  );
}
