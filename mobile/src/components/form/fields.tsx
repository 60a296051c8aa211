import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control, ControllerRenderProps, FieldPath, FieldValues } from 'react-hook-form';
import { describeValidationCode } from '../../i18n';
import {
  ChipGroup,
  DateField,
  FieldMessage,
  NumberField,
  SelectField,
  Stack,
  SwitchRow,
  TextField,
} from '../ui';
import type {
  ChipGroupProps,
  DateFieldProps,
  NumberFieldProps,
  SelectFieldProps,
  TextFieldProps,
  ToggleRowProps,
} from '../ui';

interface Binding<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

type BoundProps<Values extends FieldValues, Props> = Binding<Values> &
  Omit<Props, 'value' | 'onChange'>;

interface Nullable {
  /** An empty field has the value null. */
  nullable?: boolean;
}

export function useFormField<Values extends FieldValues>(
  binding: Binding<Values>,
): ControllerRenderProps<Values> & { error?: string } {
  const { field, fieldState } = useController(binding);
  return {
    ...field,
    error: fieldState.error && describeValidationCode(fieldState.error.message ?? ''),
  };
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  nullable,
  ...props
}: BoundProps<Values, TextFieldProps & Nullable>): ReactNode {
  const { ref, value, onChange, onBlur, error } = useFormField({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      error={error}
      onBlur={onBlur}
      onChangeText={text => onChange(nullable && text.trim() === '' ? null : text)}
    />
  );
}

export function FormNumberField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, NumberFieldProps>): ReactNode {
  const { ref, value, onChange, onBlur, error } = useFormField({ control, name });
  return (
    <NumberField
      {...props}
      ref={ref}
      value={value ?? null}
      error={error}
      onBlur={onBlur}
      onChange={onChange}
    />
  );
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  nullable,
  ...props
}: BoundProps<Values, DateFieldProps & Nullable>): ReactNode {
  const { value, onChange, error } = useFormField({ control, name });
  return (
    <DateField
      {...props}
      value={value ?? null}
      error={error}
      onChange={onChange}
      onClear={nullable ? () => onChange(null) : undefined}
    />
  );
}

export function FormSelectField<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, SelectFieldProps<unknown>>): ReactNode {
  const { value, onChange, error } = useFormField({ control, name });
  return <SelectField {...props} value={value} error={error} onChange={onChange} />;
}

export function FormChipGroup<Values extends FieldValues>({
  control,
  name,
  hint,
  ...props
}: BoundProps<Values, ChipGroupProps<unknown> & { hint?: string }>): ReactNode {
  const { value, onChange, error } = useFormField({ control, name });
  return (
    <Stack>
      <ChipGroup {...props} value={value} onChange={onChange} />
      <FieldMessage error={error} hint={hint} />
    </Stack>
  );
}

export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...props
}: BoundProps<Values, ToggleRowProps>): ReactNode {
  const { value, onChange } = useFormField({ control, name });
  return <SwitchRow {...props} value={Boolean(value)} onChange={onChange} />;
}
