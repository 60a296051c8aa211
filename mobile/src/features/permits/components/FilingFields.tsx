import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateField, FormTextField } from '../../../components/form';
import type { FilingForm } from '../hooks/useFilingForm';

export function FilingFields({ control }: Pick<FilingForm, 'control'>): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="reference"
        label={t('permits.reference')}
        hint={t('permits.referenceHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormDateField control={control} name="filedOn" label={t('permits.filedOn')} />
    </>
  );
}
