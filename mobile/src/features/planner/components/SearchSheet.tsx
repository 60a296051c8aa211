import { MAX_PLACE_QUERY_LENGTH } from '@vencejo/core';
import type { LonLat, Place } from '@vencejo/core';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Banner,
  DividedList,
  EmptyState,
  ListRow,
  LoadingState,
  Sheet,
  Stack,
  Text,
  TextField,
} from '../../../components/ui';
import { spacing } from '../../../theme';
import type { DeviceLocation } from '../hooks/useDeviceLocation';
import { usePlaceSearch } from '../hooks/usePlaceSearch';
import type { PlaceSearch } from '../hooks/usePlaceSearch';

const PLACE_ICONS: Record<Place['kind'], LucideIcon> = {
  town: Building,
  district: Building,
  airfield: Plane,
  address: MapPin,
  coordinates: Crosshair,
};

function SearchResults({
  search,
  onSelect,
}: {
  search: PlaceSearch;
  onSelect(place: Place): void;
}): ReactNode {
  const { t } = useTranslation();
  switch (search.status) {
    case 'idle':
      return <Text color="textSecondary">{t('planner.search.hint')}</Text>;
    case 'loading':
      return <LoadingState label={t('planner.search.loading')} />;
    case 'ambiguous':
    case 'outOfRange':
      return <Banner tone="warning" message={t(`planner.search.${search.status}`)} />;
    case 'failed':
      return (
        <EmptyState
          icon={CloudOff}
          tone="neutral"
          title={t('planner.search.failedTitle')}
          hint={t('planner.search.failedHint')}
          action={{ label: t('common.retry'), onPress: search.retry }}
        />
      );
    case 'found':
      return (
        <>
          {search.warning && (
            <Banner tone="warning" message={t(`planner.search.${search.warning}`)} />
          )}
          {search.places.length === 0 && (
            <EmptyState
              icon={SearchX}
              tone="neutral"
              title={t('planner.search.emptyTitle')}
              hint={t('planner.search.emptyHint')}
            />
          )}
          <DividedList>
            {search.places.map(place => (
              <ListRow
                key={place.id}
                icon={PLACE_ICONS[place.kind]}
                tone="neutral"
                title={place.name}
                subtitle={place.detail ?? undefined}
                onPress={() => onSelect(place)}
              />
            ))}
          </DividedList>
        </>
      );
  }
}

interface SearchSheetProps {
  location: DeviceLocation;
  onSelect(position: LonLat, name?: string): void;
  onClose(): void;
}

export function SearchSheet({ location, onSelect, onClose }: SearchSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = usePlaceSearch(text);
  const isLocationMissing = location.status === 'denied' || location.status === 'unavailable';

  function selectPosition(position: LonLat, name?: string): void {
    onClose();
    onSelect(position, name);
  }

  function selectPlace({ kind, position, name }: Place): void {
    selectPosition(position, kind === 'coordinates' ? undefined : name);
  }

  function selectBestMatch(): void {
    if (search.status === 'found' && search.bestMatch) selectPlace(search.bestMatch);
  }

  return (
    <Sheet title={t('planner.search.title')} scrollable={false} onClose={onClose}>
      <Stack style={styles.field}>
        <TextField
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_PLACE_QUERY_LENGTH}
          label={t('planner.search.field')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={selectBestMatch}
        />
      </Stack>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.results}>
        {search.status === 'idle' &&
          (isLocationMissing ? (
            <Banner tone="neutral" icon={LocateOff} message={t('planner.location.missing')} />
          ) : (
            <ListRow
              icon={LocateFixed}
              title={t('planner.location.planHere')}
              onPress={() => location.locateDevice(selectPosition)}
            />
          ))}
        <SearchResults search={search} onSelect={selectPlace} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg },
  results: { gap: spacing.md, padding: spacing.lg },
});
