import { CLASS_MARKS, getDroneRequirements } from '@vencejo/core';
import type { DroneTraits } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormChipGroup, FormNumberField, FormSwitchRow } from '../../../../components/form';
import { Banner, DividedList, Stack } from '../../../../components/ui';
import type { DroneControl } from '../../hooks/useDroneForm';
import { MassWarning } from '../MassWarning';

function RequirementSummary({ traits }: { traits: DroneTraits }): ReactNode {
  const { t } = useTranslation();
  const names = getDroneRequirements(traits).map(({ code }) =>
    t(`fleet.requirements.codes.${code}`),
  );
  return (
    <Stack aria-live="polite">
      {names.length > 0 ? (
        <Banner title={t('fleet.wizard.summaryTitle')} message={names.join('\n')} />
      ) : (
        <Banner tone="neutral" message={t('fleet.wizard.noRequirements')} />
      )}
    </Stack>
  );
}

interface TraitsStepProps {
  control: DroneControl;
  traits: DroneTraits | undefined;
}

export function TraitsStep({ control, traits }: TraitsStepProps): ReactNode {
  const { t } = useTranslation();
  const classMark = useWatch({ control, name: 'classMark' });
  return (
    <>
      <FormChipGroup
        control={control}
        name="classMark"
        label={t('fleet.drone.classMark')}
        options={CLASS_MARKS.map(value => ({
          value,
          label: value === 'none' ? t('fleet.drone.noClass') : value,
        }))}
      />
      <FormNumberField
        control={control}
        name="massGrams"
        label={t('fleet.wizard.massGrams')}
        hint={t('fleet.wizard.massHint')}
      />
      <DividedList>
        <FormSwitchRow
          control={control}
          name="hasCamera"
          title={t('fleet.wizard.hasCamera')}
          subtitle={t('fleet.wizard.hasCameraHint')}
        />
        {classMark === 'C0' && (
          <FormSwitchRow
            control={control}
            name="isToy"
            title={t('fleet.drone.isToy')}
            subtitle={t('fleet.wizard.isToyHint')}
          />
        )}
      </DividedList>
      {traits && <MassWarning traits={traits} />}
      {traits && <RequirementSummary traits={traits} />}
    </>
  );
}
