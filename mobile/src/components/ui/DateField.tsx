import { ISO_DATE_FORMAT } from '@vencejo/core';
import Calendar from 'lucide-react-native/icons/calendar';
import moment from 'moment';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeProvider, useTheme } from 'react-native-paper';
import type { MD3Theme } from 'react-native-paper';
import { DatePickerModal, enGB, es, registerTranslation } from 'react-native-paper-dates';
import { LOCALES, useFormatter } from '../../i18n';
import { colors } from '../../theme';
import type { FieldMessageProps } from './FieldMessage';
import { PickerField } from './PickerField';

registerTranslation(LOCALES.en, enGB);
registerTranslation(LOCALES.es, es);

const FIRST_YEAR = 2000;
const LAST_YEAR = 2060;
/** The picker draws the month at 70% opacity, where the secondary text colour is below 4.5:1. */
const PICKER_THEME_OVERRIDES = { colors: { onSurfaceVariant: colors.text } };

export interface DateFieldProps extends FieldMessageProps {
  label: string;
  /** `YYYY-MM-DD`. */
  value: string | null;
  onChange(date: string): void;
  /** Makes the date optional. */
  onClear?(): void;
}

export function DateField({ value, onChange, ...props }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const pickerTheme = useTheme<MD3Theme>(PICKER_THEME_OVERRIDES);
  const [isOpen, setIsOpen] = useState(false);
  // The picker resets its selection whenever this Date changes identity.
  const selectedDate = useMemo(() => (value ? moment(value).toDate() : undefined), [value]);

  function handleConfirm({ date }: { date: Date | undefined }): void {
    setIsOpen(false);
    if (date) onChange(moment(date).format(ISO_DATE_FORMAT));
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
        <ThemeProvider theme={pickerTheme}>
          <DatePickerModal
            visible
            mode="single"
            startWeekOnMonday
            startYear={FIRST_YEAR}
            endYear={LAST_YEAR}
            locale={LOCALES[formatter.language]}
            label={props.label}
            saveLabel={t('common.done')}
            date={selectedDate}
            onConfirm={handleConfirm}
            onDismiss={() => setIsOpen(false)}
          />
        </ThemeProvider>
      )}
    </>
  );
}
