import { FLIGHT_STATUSES } from '@vencejo/core';
import type { FlightFilter } from '@vencejo/core';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Chip, DateField, OptionSheet, Sheet } from '../../../components/ui';
import type { Option } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import { colors, spacing } from '../../../theme';
import type { Logbook } from '../hooks/useLogbook';

interface FilterProps {
  filter: FlightFilter;
  onChange(filter: FlightFilter): void;
}

interface ChoiceFilterProps<Value> {
  label: string;
  options: Option<Value>[];
  value?: Value | null;
  onChange(value: Value | null): void;
}

function ChoiceFilter<Value>({
  label,
  options,
  value = null,
  onChange,
}: ChoiceFilterProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        selected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          label={label}
          options={[{ value: null, label: t('common.all') }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function DateFilter({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { fromDate = null, toDate = null } = filter;
  const isActive = fromDate !== null || toDate !== null;
  const rangeText = [fromDate, toDate]
    .map(date => (date ? formatter.formatDate(date) : '…'))
    .join(' – ');
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Chip
        label={isActive ? rangeText : t('logbook.filters.dates')}
        selected={isActive}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('logbook.filters.dates')}
          onClose={closeSheet}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          <DateField
            label={t('logbook.filters.from')}
            value={fromDate}
            onChange={date => onChange({ ...filter, fromDate: date })}
            onClear={() => onChange({ ...filter, fromDate: null })}
          />
          <DateField
            label={t('logbook.filters.to')}
            value={toDate}
            error={
              fromDate && toDate && toDate < fromDate ? t('validation.endBeforeStart') : undefined
            }
            onChange={date => onChange({ ...filter, toDate: date })}
            onClear={() => onChange({ ...filter, toDate: null })}
          />
        </Sheet>
      )}
    </>
  );
}

export function LogbookFilters({
  logbook,
  filter,
  onChange,
}: FilterProps & { logbook: Logbook }): ReactNode {
  const { t } = useTranslation();
  const statusOptions = FLIGHT_STATUSES.map(value => ({
    value,
    label: t(`common.flightStatus.${value}`),
  }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <ChoiceFilter
        label={t('logbook.filters.status')}
        options={statusOptions}
        value={filter.status}
        onChange={status => onChange({ ...filter, status })}
      />
      <ChoiceFilter
        label={t('logbook.filters.drone')}
        options={logbook.droneOptions}
        value={filter.droneId}
        onChange={droneId => onChange({ ...filter, droneId })}
      />
      <ChoiceFilter
        label={t('logbook.filters.pilot')}
        options={logbook.pilotOptions}
        value={filter.pilotId}
        onChange={pilotId => onChange({ ...filter, pilotId })}
      />
      <DateFilter filter={filter} onChange={onChange} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
