import { LANGUAGES } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChipGroup, FormTextField } from '../../../components/form';
import type { ProfileForm } from '../hooks/useProfileForm';

export function ProfileFields({ control }: Pick<ProfileForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('auth.profile.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        nullable
        control={control}
        name="operatorRegNo"
        label={t('auth.profile.operatorRegNo')}
        hint={t('auth.profile.operatorRegNoHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormTextField
        nullable
        control={control}
        name="phone"
        label={t('auth.profile.phone')}
        hint={t('auth.profile.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
      />
      <FormChipGroup
        control={control}
        name="language"
        label={t('auth.profile.language')}
        options={LANGUAGES.map(value => ({ value, label: t(`auth.languages.${value}`) }))}
      />
    </>
  );
}
