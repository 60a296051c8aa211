import { CLASS_MASS_LIMITS_GRAMS, isMassPlausibleForClass } from '@vencejo/core';
import type { DroneTraits } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import { formatMass } from '../labels';

export function MassWarning({ traits }: { traits: DroneTraits }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (isMassPlausibleForClass(traits)) return null;
  const { classMark } = traits;
  const limit = formatMass(CLASS_MASS_LIMITS_GRAMS[classMark], formatter);
  return (
    <Banner
      tone="warning"
      title={t('fleet.wizard.implausibleMass.title', { classMark })}
      message={t('fleet.wizard.implausibleMass.message', { classMark, limit })}
    />
  );
}
