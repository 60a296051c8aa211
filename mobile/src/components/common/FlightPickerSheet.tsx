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

interface FlightPickerSheetProps {
  title: string;
  flights: readonly Flight[];
  selectedIds: readonly string[];
  /** Keeps the sheet open after a press. */
  multiple?: boolean;
  onPressFlight(flightId: string): void;
  onClose(): void;
}

function removeCaseAndAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Records are immutable, so each flight's text is normalised once. */
const searchTexts = new WeakMap<Flight, string>();

function getSearchText(flight: Flight): string {
  const text =
    searchTexts.get(flight) ??
    removeCaseAndAccents(
      [flight.title, flight.site?.municipality, flight.droneName, flight.pilotName].join(' '),
    );
  searchTexts.set(flight, text);
  return text;
}

function searchFlights(flights: readonly Flight[], query: string): Flight[] {
  const terms = removeCaseAndAccents(query).split(/\s+/).filter(Boolean);
  return flights.filter(flight => terms.every(term => getSearchText(flight).includes(term)));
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
