import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';
import { LOCALES, useLanguage } from '../../i18n';
import type { FieldMessageProps } from './FieldMessage';
import { PickerField } from './PickerField';

interface TimeFieldProps extends FieldMessageProps {
  label: string;
  /** `HH:mm`. */
  value: string;
  onChange(time: string): void;
}

export function TimeField({ value, onChange, ...props }: TimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const [hours, minutes] = value.split(':').map(Number);

  function handleConfirm(time: { hours: number; minutes: number }): void {
    setIsOpen(false);
    onChange([time.hours % 24, time.minutes].map(part => String(part).padStart(2, '0')).join(':'));
  }

  return (
    <>
      <PickerField {...props} icon={Clock} valueText={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TimePickerModal
          visible
          use24HourClock
          locale={LOCALES[language]}
          label={props.label}
          cancelLabel={t('common.cancel')}
          confirmLabel={t('common.done')}
          hours={hours}
          minutes={minutes}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
