import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '../../../mobile/src/components/ui';
import type { TimePickerProps } from '../../../mobile/src/device';

interface WheelProps {
  label: string;
  optionCount: number;
  value: string;
  onChange(value: string): void;
}

function Wheel({ label, optionCount, value, onChange }: WheelProps): ReactNode {
  return (
    <select aria-label={label} value={value} onChange={event => onChange(event.target.value)}>
      {Array.from({ length: optionCount }, (_value, index) => (
        <option key={index}>{String(index).padStart(2, '0')}</option>
      ))}
    </select>
  );
}

/** Stands in for the system's wheels, in the sheet that iOS shows them in. */
export function TimePicker({
  title,
  initialTime,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const [hours, setHours] = useState(initialTime.slice(0, 2));
  const [minutes, setMinutes] = useState(initialTime.slice(3));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(`${hours}:${minutes}`)} />}
    >
      <div className="time-wheels">
        <Wheel label="HH" optionCount={24} value={hours} onChange={setHours} />:
        <Wheel label="MM" optionCount={60} value={minutes} onChange={setMinutes} />
      </div>
    </Sheet>
  );
}
