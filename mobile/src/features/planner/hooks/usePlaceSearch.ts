import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { formatCoordinates, parseCoordinates } from '@vencejo/core';
import type { LonLat, Place } from '@vencejo/core';
import { useDebounce } from 'use-debounce';
import { searchPlaces } from '../../../api/places';
import { useApi } from '../../../session';

const DEBOUNCE_MS = 300;
const MIN_QUERY_LENGTH = 2;

export type PlaceSearch =
  | { status: 'idle' | 'loading' | 'ambiguous' | 'outOfRange' }
  | { status: 'failed'; retry(): Promise<unknown> }
  | {
      status: 'found';
      places: Place[];
      /** Absent while `places` still answers the previous query. */
      bestMatch?: Place;
      warning?: 'swapped' | 'addressesDown';
    };

function createCoordinatesPlace(position: LonLat): Place {
  const name = formatCoordinates(position);
  return { id: name, kind: 'coordinates', name, detail: null, position };
}

/** Coordinates are parsed on the phone, so they need no connection. */
export function usePlaceSearch(text: string): PlaceSearch {
  const api = useApi();
  const query = text.trim();
  const coordinates = parseCoordinates(query);
  const [debouncedQuery] = useDebounce(query, DEBOUNCE_MS);
  // The key follows every keystroke, which aborts a superseded request at once.
  const { data, isError, isPlaceholderData, refetch } = useQuery({
    queryKey: ['places', query],
    queryFn: ({ signal }) => searchPlaces(api, query, signal),
    enabled: !coordinates && query.length >= MIN_QUERY_LENGTH && query === debouncedQuery,
    placeholderData: keepPreviousData,
  });

  if (coordinates?.status === 'valid') {
    const place = createCoordinatesPlace(coordinates.position);
    const warning = coordinates.isSwapped ? 'swapped' : undefined;
    return { status: 'found', places: [place], bestMatch: place, warning };
  }
  if (coordinates) return { status: coordinates.status };
  if (query.length < MIN_QUERY_LENGTH) return { status: 'idle' };
  if (isError) return { status: 'failed', retry: () => refetch() };
  if (!data || (isPlaceholderData && data.places.length === 0)) return { status: 'loading' };
  return {
    status: 'found',
    places: data.places,
    bestMatch: isPlaceholderData ? undefined : data.places[0],
    warning: data.isAddressSearchDown ? 'addressesDown' : undefined,
  };
}
