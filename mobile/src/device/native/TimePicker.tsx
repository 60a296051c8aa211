import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, Sheet, Stack } from '../../components/ui';
import { LOCALES, useLanguage } from '../../i18n';
import type { TimePickerProps } from '../types';

/** In UTC, no clock change in the phone's own time zone can skip the chosen time. */
const PICKER_OPTIONS = { mode: 'time', timeZoneName: 'UTC' } as const;
const TIME_FORMAT = 'HH:mm';

function parseTime(time: string): Date {
  return moment.utc(time, TIME_FORMAT).toDate();
}

function formatTime(date: Date): string {
  return moment.utc(date).format(TIME_FORMAT);
}

/** The library's own component resets the dialog whenever a handler changes identity. */
function AndroidTimePicker({ initialTime, onConfirm, onCancel }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const handleConfirm = useEffectEvent((date: Date) => onConfirm(formatTime(date)));
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      is24Hour: true,
      value: parseTime(initialTime),
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);
  return null;
}

function IosTimePicker({ title, initialTime, onConfirm, onCancel }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [value, setValue] = useState(() => parseTime(initialTime));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(formatTime(value))} />}
    >
      <Stack align="center">
        <DateTimePicker
          {...PICKER_OPTIONS}
          display="spinner"
          themeVariant="light"
          locale={LOCALES[language]}
          value={value}
          onValueChange={(_event, date) => setValue(date)}
        />
      </Stack>
    </Sheet>
  );
}

export function TimePicker(props: TimePickerProps): ReactNode {
  return Platform.OS === 'android' ? (
    <AndroidTimePicker {...props} />
  ) : (
    <IosTimePicker {...props} />
  );
}
