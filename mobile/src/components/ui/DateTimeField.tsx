import { getLocalDate, toInstant } from '@vencejo/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { describeTimeZoneDifference, useFormatter } from '../../i18n';
import { DateField } from './DateField';
import { FieldMessage } from './FieldMessage';
import { Row, Stack } from './Stack';
import { TimeField } from './TimeField';

export interface DateTimeFieldProps {
  dateLabel: string;
  timeLabel: string;
  /** An ISO instant, entered and shown in `timeZone`. */
  value: string;
  timeZone: string;
  onChange(instant: string): void;
  error?: string;
}

export function DateTimeField({
  dateLabel,
  timeLabel,
  value,
  timeZone,
  onChange,
  error,
}: DateTimeFieldProps): ReactNode {
  const date = getLocalDate(value, timeZone);
  const time = useFormatter().formatTime(value, timeZone);
  return (
    <Stack gap="xs">
      <Row wrap gap="md" align="flex-end">
        <Stack style={styles.field}>
          <DateField
            label={dateLabel}
            value={date}
            onChange={nextDate => onChange(toInstant(nextDate, time, timeZone))}
          />
        </Stack>
        <Stack style={styles.field}>
          <TimeField
            label={timeLabel}
            value={time}
            onChange={nextTime => onChange(toInstant(date, nextTime, timeZone))}
          />
        </Stack>
      </Row>
      <FieldMessage error={error} hint={describeTimeZoneDifference(value, timeZone)} />
    </Stack>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, maxWidth: '100%' } });
