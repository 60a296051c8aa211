import { formatCoordinates, parseCoordinates } from '@vencejo/core';
import type { CoordinatesResult, Place, PlacesResponse } from '@vencejo/core';
import type { PlaceIndex } from './placeIndex';

const MIN_ADDRESS_LENGTH = 4;
const COUNTRY_SUFFIX = /,\s*(espa[ñn]a|espanya|spain)\.?$/i;

function listCoordinatePlaces(coordinates: CoordinatesResult): Place[] {
  if (coordinates.status !== 'valid') return [];
  const { position } = coordinates;
  return [
    {
      id: 'coordinates',
      kind: 'coordinates',
      name: formatCoordinates(position),
      detail: null,
      position,
    },
  ];
}

/** `findAddresses` resolves to null when the geocoder fails. */
export async function searchPlaces(
  query: string,
  searchIndex: PlaceIndex,
  findAddresses: (query: string) => Promise<Place[] | null>,
): Promise<PlacesResponse> {
  const coordinates = parseCoordinates(query);
  if (coordinates) return { places: listCoordinatePlaces(coordinates), isAddressSearchDown: false };

  const name = query.normalize().replace(COUNTRY_SUFFIX, '');
  const { places, hasNameMatch } = searchIndex(name);
  // Typing a town's name never waits for the geocoder.
  const addresses =
    hasNameMatch || name.length < MIN_ADDRESS_LENGTH ? [] : await findAddresses(name);
  return { places: [...places, ...(addresses ?? [])], isAddressSearchDown: addresses === null };
}
