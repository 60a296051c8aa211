import { convertSpeed, droneSchema } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateField, FormTextField, useFormField } from '../../../../components/form';
import { NumberField, SwitchRow } from '../../../../components/ui';
import { UNIT_SYMBOLS, useFormatter } from '../../../../i18n';
import type { DroneControl } from '../../hooks/useDroneForm';

const windLimitSchema = droneSchema.shape.windLimitMs.unwrap().unwrap();

/** Edits `windLimitMs` in the pilot's speed unit. */
function WindLimitField({ control }: { control: DroneControl }): ReactNode {
  const { t } = useTranslation();
  const { speedUnit } = useFormatter().units;
  const { ref, value, onChange, error } = useFormField({ control, name: 'windLimitMs' });
  const unit = UNIT_SYMBOLS[speedUnit];
  const factor = convertSpeed(1, speedUnit);
  const range = {
    min: Math.ceil(Number(windLimitSchema.minValue) * factor),
    max: Math.floor(Number(windLimitSchema.maxValue) * factor),
  };
  return (
    <NumberField
      ref={ref}
      kind="decimal"
      label={t('fleet.wizard.windLimit', { unit })}
      hint={t('fleet.wizard.windLimitHint')}
      error={error && t('fleet.wizard.windLimitRange', { ...range, unit })}
      value={typeof value === 'number' ? Number((value * factor).toFixed(2)) : String(value ?? '')}
      onChange={speed => onChange(typeof speed === 'number' ? speed / factor : speed)}
    />
  );
}

function TeamSwitch({ control, teamId }: { control: DroneControl; teamId: string }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useFormField({ control, name: 'teamId' });
  return (
    <SwitchRow
      title={t('fleet.drone.shared')}
      subtitle={t('fleet.wizard.sharedHint')}
      value={value === teamId}
      onChange={isShared => onChange(isShared ? teamId : null)}
    />
  );
}

export function PaperworkStep({
  control,
  teamId,
}: {
  control: DroneControl;
  teamId: string | null;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        nullable
        control={control}
        name="regNo"
        label={t('fleet.drone.regNo')}
        hint={t('fleet.wizard.regNoHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormDateField
        nullable
        control={control}
        name="insuranceExpiry"
        label={t('fleet.drone.insuranceExpiry')}
      />
      <WindLimitField control={control} />
      {teamId !== null && <TeamSwitch control={control} teamId={teamId} />}
    </>
  );
}
