import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useFormatter } from '../../i18n';
import { CalendarSheet } from './CalendarSheet';
import type { FieldMessageProps } from './FieldMessage';
import { PickerField } from './PickerField';

export interface DateFieldProps extends FieldMessageProps {
  label: string;
  /** `YYYY-MM-DD`. */
  value: string | null;
  onChange(date: string): void;
  /** Makes the date optional. */
  onClear?(): void;
}

export function DateField({ value, onChange, ...props }: DateFieldProps): ReactNode {
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...props}
        icon={Calendar}
        valueText={value ? formatter.formatDate(value) : null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CalendarSheet
          title={props.label}
          selectedDate={value}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
