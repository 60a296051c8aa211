import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { DividedList } from './Card';
import type { FieldMessageProps } from './FieldMessage';
import { CheckRow } from './ListRow';
import type { Option } from './option';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): unknown;
}

/** A sheet with a single choice. It closes when an option is chosen. */
export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose(): void }): ReactNode {
  function selectOption(option: Option<Value>): unknown {
    onClose();
    return onChange(option.value);
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <DividedList>
        {options.map(option => (
          <CheckRow
            key={String(option.value)}
            role="radio"
            title={option.label}
            subtitle={option.description}
            value={option.value === value}
            onChange={() => selectOption(option)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}

export type SelectFieldProps<Value> = ChoiceProps<Value> & FieldMessageProps;

export function SelectField<Value>({ error, hint, ...choice }: SelectFieldProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const valueText = choice.options.find(option => option.value === choice.value)?.label ?? null;
  return (
    <>
      <PickerField
        label={choice.label}
        valueText={valueText}
        icon={ChevronDown}
        error={error}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...choice} onClose={() => setIsOpen(false)} />}
    </>
  );
}
