import { convertHeight, convertHeightToMetres } from '@vencejo/core';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../../components/ui';
import type { NumberFieldValue } from '../../../components/ui';
import { UNIT_SYMBOLS } from '../../../i18n';
import { useProfile } from '../../../store';

interface HeightFieldProps {
  heightM: NumberFieldValue;
  error?: string;
  onChange(heightM: NumberFieldValue): void;
}

/** Takes a height in the pilot's unit and reports whole metres. */
export function HeightField({ heightM, error, onChange }: HeightFieldProps): ReactNode {
  const { t } = useTranslation();
  const { heightUnit } = useProfile();
  const [typedHeight, setTypedHeight] = useState<NumberFieldValue>(null);

  const toMetres = (height: NumberFieldValue): NumberFieldValue =>
    typeof height === 'number' ? Math.round(convertHeightToMetres(height, heightUnit)) : height;
  const convertedHeight =
    typeof heightM === 'number' ? Math.round(convertHeight(heightM, heightUnit)) : heightM;

  function handleChange(height: NumberFieldValue): void {
    setTypedHeight(height);
    onChange(toMetres(height));
  }

  return (
    <NumberField
      label={t('flights.fields.height', { unit: UNIT_SYMBOLS[heightUnit] })}
      value={toMetres(typedHeight) === heightM ? typedHeight : convertedHeight}
      error={error}
      onChange={handleChange}
      onBlur={() => setTypedHeight(null)}
    />
  );
}
