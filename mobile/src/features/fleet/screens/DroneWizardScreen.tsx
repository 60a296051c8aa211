import { getDroneName } from '@vencejo/core';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MissingRecordScreen } from '../../../components/common';
import { useInitialRecord } from '../../../components/form';
import { requestConfirmation } from '../../../feedback';
import type { ScreenProps } from '../../../navigation/types';
import { useUser } from '../../../store';
import { useDroneForm, useDroneTraits, useDuplicateDrone } from '../hooks/useDroneForm';
import { useWizardCompletion } from '../hooks/useWizardCompletion';
import { DroneWizardView, WIZARD_STEPS } from './DroneWizardScreen.view';

const STEP_FIELDS = {
  identity: ['manufacturer', 'model', 'serial'],
  traits: ['classMark', 'massGrams'],
  requirements: [],
} as const;

export function DroneWizardScreen({ route }: ScreenProps<'DroneWizard'>): ReactNode {
  const { t } = useTranslation();
  const { droneId, flightId } = route.params ?? {};
  const { teamId } = useUser();
  const drone = useInitialRecord('drone', droneId);
  const form = useDroneForm(drone);
  const traits = useDroneTraits(form.control);
  const duplicate = useDuplicateDrone(form.control, droneId);
  const completion = useWizardCompletion({
    drone,
    flightId,
    hasUnsavedInput: form.formState.isDirty,
  });
  const [stepIndex, setStepIndex] = useState(0);
  const step = WIZARD_STEPS[stepIndex] ?? 'identity';
  if (droneId && !drone) return <MissingRecordScreen title={t('fleet.wizard.editTitle')} />;

  /** Home-built drones have free-form serials, so two drones can legitimately share one. */
  async function confirmSerial(): Promise<boolean> {
    if (!duplicate || duplicate.serial === drone?.serial) return true;
    return requestConfirmation({
      title: t('fleet.wizard.duplicate.title'),
      message: t('fleet.wizard.duplicate.message', { name: getDroneName(duplicate) }),
      confirmLabel: t('fleet.wizard.duplicate.ignore'),
    });
  }

  async function submitStep(): Promise<void> {
    if (step === 'paperwork') return form.handleSubmit(completion.saveDrone)();
    if (!(await form.trigger(STEP_FIELDS[step], { shouldFocus: true }))) return;
    if (step === 'identity' && !(await confirmSerial())) return;
    Keyboard.dismiss();
    setStepIndex(stepIndex + 1);
  }

  return (
    <DroneWizardView
      control={form.control}
      step={step}
      traits={traits}
      teamId={teamId}
      isEditing={drone !== undefined}
      duplicate={duplicate}
      canAssignDuplicate={duplicate !== undefined && completion.canAssignDrone(duplicate)}
      onChooseDuplicate={completion.chooseDrone}
      onPreviousStep={() => setStepIndex(stepIndex - 1)}
      onSubmitStep={submitStep}
    />
  );
}
