import { parseNumberInput } from '@vencejo/core';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n';
import { TextField } from './TextField';
import type { TextFieldProps } from './TextField';

/** Null when the field is empty, and the raw text when it is not a number. */
export type NumberFieldValue = number | string | null;

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: NumberFieldValue;
  onChange(value: NumberFieldValue): void;
  kind?: 'integer' | 'decimal';
}

export function NumberField({
  value,
  onChange,
  kind = 'integer',
  ...props
}: NumberFieldProps): ReactNode {
  const language = useLanguage();
  const [typed, setTyped] = useState<{ text: string; value: NumberFieldValue } | null>(null);
  const valueText = String(value ?? '').replace('.', language === 'es' ? ',' : '.');

  function handleChangeText(text: string): void {
    const nextValue = text.trim() === '' ? null : (parseNumberInput(text, kind) ?? text);
    setTyped({ text, value: nextValue });
    onChange(nextValue);
  }

  return (
    <TextField
      inputMode={kind === 'integer' ? 'numeric' : 'decimal'}
      {...props}
      value={typed && typed.value === value ? typed.text : valueText}
      onChangeText={handleChangeText}
    />
  );
}
