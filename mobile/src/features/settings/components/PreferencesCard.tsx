import { HEIGHT_UNITS, LANGUAGES, SPEED_UNITS, TEMPERATURE_UNITS } from '@vencejo/core';
import type { Profile } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ChipGroup, Row } from '../../../components/ui';
import type { Option } from '../../../components/ui';
import { UNIT_SYMBOLS } from '../../../i18n';
import type { RecordPatch } from '../../../store';

export interface PreferencesProps {
  profile: Profile;
  onChange(patch: RecordPatch<'profile'>): Promise<void>;
}

function createUnitOption<Unit extends keyof typeof UNIT_SYMBOLS>(unit: Unit): Option<Unit> {
  return { value: unit, label: UNIT_SYMBOLS[unit] };
}

export function PreferencesCard({ profile, onChange }: PreferencesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <ChipGroup
        label={t('auth.profile.language')}
        options={LANGUAGES.map(value => ({ value, label: t(`auth.languages.${value}`) }))}
        value={profile.language}
        onChange={language => onChange({ language })}
      />
      <ChipGroup
        label={t('settings.speedUnit')}
        options={SPEED_UNITS.map(createUnitOption)}
        value={profile.speedUnit}
        onChange={speedUnit => onChange({ speedUnit })}
      />
      <Row wrap gap="xl">
        <ChipGroup
          label={t('settings.heightUnit')}
          options={HEIGHT_UNITS.map(createUnitOption)}
          value={profile.heightUnit}
          onChange={heightUnit => onChange({ heightUnit })}
        />
        <ChipGroup
          label={t('settings.temperatureUnit')}
          options={TEMPERATURE_UNITS.map(createUnitOption)}
          value={profile.temperatureUnit}
          onChange={temperatureUnit => onChange({ temperatureUnit })}
        />
      </Row>
    </Card>
  );
}
