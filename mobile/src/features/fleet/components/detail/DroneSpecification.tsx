import type { Drone } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyValueRow, ListCard, Section } from '../../../../components/ui';
import { useFormatter } from '../../../../i18n';
import { formatMass } from '../../labels';
import { RequirementList } from '../RequirementList';

export function DroneSpecification({ drone }: { drone: Drone }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { classMark, insuranceExpiry, windLimitMs } = drone;
  const formatBoolean = (value: boolean): string => t(value ? 'common.yes' : 'common.no');
  return (
    <>
      <ListCard>
        <KeyValueRow label={t('fleet.drone.serial')} value={drone.serial} />
        <KeyValueRow
          label={t('fleet.drone.classMark')}
          value={classMark === 'none' ? t('common.none') : classMark}
        />
        <KeyValueRow label={t('fleet.drone.mass')} value={formatMass(drone.massGrams, formatter)} />
        <KeyValueRow label={t('fleet.drone.camera')} value={formatBoolean(drone.hasCamera)} />
        {classMark === 'C0' && (
          <KeyValueRow label={t('fleet.drone.isToy')} value={formatBoolean(drone.isToy)} />
        )}
        {windLimitMs !== null && (
          <KeyValueRow
            label={t('fleet.drone.windLimit')}
            value={formatter.formatSpeed(windLimitMs)}
          />
        )}
        <KeyValueRow label={t('fleet.drone.regNo')} value={drone.regNo ?? t('common.notSet')} />
        <KeyValueRow
          label={t('fleet.drone.insuranceExpiry')}
          value={insuranceExpiry ? formatter.formatDate(insuranceExpiry) : t('common.notSet')}
        />
      </ListCard>
      <Section title={t('fleet.requirements.title')}>
        <RequirementList traits={drone} />
      </Section>
    </>
  );
}
