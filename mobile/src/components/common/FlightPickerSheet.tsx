import { FlashList } from '@shopify/flash-list';
import { compareFlightStarts } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { describeSiteTime, useFormatter } from '../../i18n';
import { spacing } from '../../theme';
import { Button, CheckRow, Divider, Sheet, Stack, Text, TextField } from '../ui';
import { searchFlights } from './searchFlights';

interface FlightPickerSheetProps {
  title: string;
  flights: readonly Flight[];
  selectedIds: readonly string[];
  /** Keeps the sheet open after a press. */
  multiple?: boolean;
  onPressFlight(flightId: string): void;
  onClose(): void;
}

/** A searchable, virtualised list of `flights`, newest first. */
export function FlightPickerSheet({
  title,
  flights,
  selectedIds,
  multiple,
  onPressFlight,
  onClose,
}: FlightPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const sortedFlights = useMemo(() => [...flights].sort(compareFlightStarts).reverse(), [flights]);
  const matches = useMemo(
    () => searchFlights(sortedFlights, deferredQuery),
    [sortedFlights, deferredQuery],
  );

  function handlePress(flightId: string): void {
    onPressFlight(flightId);
    if (!multiple) onClose();
  }

  return (
    <Sheet
      scrollable={false}
      title={title}
      onClose={onClose}
      footer={multiple && <Button label={t('common.done')} onPress={onClose} />}
    >
      <Stack style={styles.gutter}>
        <TextField
          label={t('reports.picker.search')}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
      </Stack>
      <FlashList
        data={matches}
        keyExtractor={flight => flight.id}
        renderItem={({ item: flight }) => (
          <CheckRow
            role={multiple ? 'checkbox' : 'radio'}
            title={flight.title}
            subtitle={`${describeSiteTime(flight, formatter)} · ${t(`common.flightStatus.${flight.status}`)}`}
            value={selectedIds.includes(flight.id)}
            onChange={() => handlePress(flight.id)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.empty}>
            {t(flights.length > 0 ? 'reports.picker.noMatch' : 'logbook.emptyTitle')}
          </Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.gutter}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  empty: { paddingVertical: spacing.xl },
});
