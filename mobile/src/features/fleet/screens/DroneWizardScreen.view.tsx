import type { DroneTraits } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WizardScreen } from '../../../components/common';
import { Button } from '../../../components/ui';
import { RequirementList } from '../components/RequirementList';
import { IdentityStep } from '../components/wizard/IdentityStep';
import type { IdentityStepProps } from '../components/wizard/IdentityStep';
import { PaperworkStep } from '../components/wizard/PaperworkStep';
import { TraitsStep } from '../components/wizard/TraitsStep';

export const WIZARD_STEPS = ['identity', 'traits', 'requirements', 'paperwork'] as const;

interface DroneWizardViewProps extends IdentityStepProps {
  step: (typeof WIZARD_STEPS)[number];
  traits: DroneTraits | undefined;
  teamId: string | null;
  onPreviousStep(): void;
  onSubmitStep(): Promise<void>;
}

export function DroneWizardView({
  step,
  traits,
  teamId,
  onPreviousStep,
  onSubmitStep,
  ...identityProps
}: DroneWizardViewProps): ReactNode {
  const { t } = useTranslation();
  const { control, isEditing } = identityProps;
  return (
    <WizardScreen
      title={t(isEditing ? 'fleet.wizard.editTitle' : 'fleet.addDrone')}
      stepIndex={WIZARD_STEPS.indexOf(step)}
      stepCount={WIZARD_STEPS.length}
      stepTitle={t(`fleet.wizard.steps.${step}.title`)}
      stepHint={t(`fleet.wizard.steps.${step}.hint`)}
      onPreviousStep={onPreviousStep}
      footer={
        <Button
          label={t(step === 'paperwork' ? 'fleet.wizard.save' : 'common.continue')}
          onPress={onSubmitStep}
        />
      }
    >
      {step === 'identity' && <IdentityStep {...identityProps} />}
      {step === 'traits' && <TraitsStep control={control} traits={traits} />}
      {step === 'requirements' && traits && <RequirementList traits={traits} />}
      {step === 'paperwork' && <PaperworkStep control={control} teamId={teamId} />}
    </WizardScreen>
  );
}
