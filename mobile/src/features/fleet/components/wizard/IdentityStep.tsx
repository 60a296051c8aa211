import { getDroneName } from '@vencejo/core';
import type { Drone } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../../components/form';
import { Banner } from '../../../../components/ui';
import { LimitNotice } from '../../../plans';
import type { DroneControl } from '../../hooks/useDroneForm';

export interface IdentityStepProps {
  control: DroneControl;
  isEditing: boolean;
  duplicate: Drone | undefined;
  /** Whether choosing `duplicate` assigns it to a flight instead of opening it. */
  canAssignDuplicate: boolean;
  onChooseDuplicate(duplicate: Drone): void;
}

export function IdentityStep({
  control,
  isEditing,
  duplicate,
  canAssignDuplicate,
  onChooseDuplicate,
}: IdentityStepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {!isEditing && <LimitNotice limit="drones" />}
      <FormTextField
        control={control}
        name="manufacturer"
        label={t('fleet.drone.manufacturer')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="model"
        label={t('fleet.drone.model')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="serial"
        label={t('fleet.drone.serial')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {duplicate && (
        <Banner
          tone="warning"
          title={t('fleet.wizard.duplicate.title')}
          message={t('fleet.wizard.duplicate.message', { name: getDroneName(duplicate) })}
          action={{
            label: t(`fleet.wizard.duplicate.${canAssignDuplicate ? 'use' : 'open'}`),
            onPress: () => onChooseDuplicate(duplicate),
          }}
        />
      )}
    </>
  );
}
