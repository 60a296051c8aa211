import { FlashList } from '@shopify/flash-list';
import type { Flight } from '@vencejo/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import {
  CheckRow,
  Divider,
  Icon,
  Row,
  Sheet,
  Stack,
  Text,
  TextField,
  Touchable,
} from '../../../components/ui';
import { describeSiteTime, useFormatter } from '../../../i18n';
import { colors, spacing } from '../../../theme';
import { useFlightChoices } from '../hooks/useFlightChoices';

const MIN_SEARCHABLE_FLIGHT_COUNT = 6;

interface ContextPickerProps {
  flight: Flight | undefined;
  onChange(flightId: string | null): void;
}

function FlightChoiceList({ flight, onChange }: ContextPickerProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [query, setQuery] = useState('');
  const choices = useFlightChoices(query);
  return (
    <>
      <Stack style={styles.gutters}>
        {(query !== '' || choices.length >= MIN_SEARCHABLE_FLIGHT_COUNT) && (
          <TextField
            autoCorrect={false}
            enterKeyHint="search"
            label={t('assistant.context.search')}
            value={query}
            onChangeText={setQuery}
          />
        )}
        <CheckRow
          role="radio"
          title={t('assistant.context.none')}
          subtitle={t('assistant.context.noneHint')}
          value={!flight}
          onChange={() => onChange(null)}
        />
        <Divider />
      </Stack>
      <FlashList
        data={choices}
        keyExtractor={choice => choice.id}
        renderItem={({ item }) => (
          <CheckRow
            role="radio"
            title={item.title}
            subtitle={`${describeSiteTime(item, formatter)} · ${t(`common.flightStatus.${item.status}`)}`}
            value={item.id === flight?.id}
            onChange={() => onChange(item.id)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="textSecondary" style={styles.empty}>
            {t(query ? 'assistant.context.noMatches' : 'assistant.context.noFlights')}
          </Text>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.gutters}
      />
    </>
  );
}

export function ContextPicker({ flight, onChange }: ContextPickerProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectFlight(flightId: string | null): void {
    setIsOpen(false);
    onChange(flightId);
  }

  return (
    <>
      <Touchable onPress={openSheet} style={[styles.gutters, styles.bar]}>
        <Row wrap justify="space-between" rowGap={0}>
          <Text color="textSecondary">{t('assistant.context.title')}</Text>
          <Row style={styles.choice}>
            <Text variant="bodyStrong" color="accent" numberOfLines={2}>
              {flight?.title ?? t('assistant.context.none')}
            </Text>
            <Icon icon={ChevronDown} size={18} color="accent" />
          </Row>
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet
          title={t('assistant.context.title')}
          scrollable={false}
          onClose={() => setIsOpen(false)}
        >
          <FlightChoiceList flight={flight} onChange={selectFlight} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: spacing.lg },
  bar: { borderBottomWidth: 1, borderColor: colors.border },
  choice: { maxWidth: '100%' },
  empty: { paddingVertical: spacing.lg },
});
