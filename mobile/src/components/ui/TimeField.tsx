import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useDevice } from '../../device';
import type { FieldMessageProps } from './FieldMessage';
import { PickerField } from './PickerField';

interface TimeFieldProps extends FieldMessageProps {
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange(time: string): void;
}

export function TimeField({ value, onChange, ...props }: TimeFieldProps): ReactNode {
  const { TimePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(time: string): void {
    setIsOpen(false);
    onChange(time);
  }

  return (
    <>
      <PickerField {...props} icon={Clock} valueText={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TimePicker
          title={props.label}
          initialTime={value}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
