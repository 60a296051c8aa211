import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCoordinates, parseCoordinates } from '../src';

function buildValidResult(latitude: number, longitude: number, isSwapped = false) {
  return {
    status: 'valid',
    position: [expect.closeTo(longitude, 4), expect.closeTo(latitude, 4)],
    isSwapped,
  };
}

describe('parseCoordinates', () => {
  it.each([
    '40.4168, -3.7038',
    '40.4168,-3.7038',
    ' 40.4168\t-3.7038\n',
    '(40.4168, −3.7038)',
    '40.4168, - 3.7038',
    '+40.4168 / -3.7038',
    '40,4168 -3,7038',
    '40,4168, -3,7038.',
    '40,4168,-3,7038',
    '40,4168;\u00a0-3,7038',
    '40.4168° N, 3.7038° W',
    '40.4168°, -3.7038°',
    '40,4168n 3,7038o',
    '3.7038W 40.4168N',
    `40°25'00.5"N 3°42'13.7"W`,
    `40°25'00.5" -3°42'13.7"`,
    '40º 25’ 0,5” N, 3º 42’ 13,7” O',
    `40°25′0.5''N3°42′13.7''W`,
    `N 40° 25.008' W 003° 42.228'`,
    '40 25 0.5 -3 42 13.7',
    '402500.5N 0034213.7W',
    '402500,5N 0034213,7W',
    'Latitud: 40,4168 Longitud: -3,7038',
    'lng=-3.7038, lat=40.4168',
    'Lat. 40,4168 N Long. 3,7038 O',
    'geo:40.4168,-3.7038',
    'https://www.google.com/maps/@40.4168,-3.7038,15z',
    'https://www.google.com/maps/place/Sol/@40.5,-3.5,17z/data=!3d40.4168!4d-3.7038',
  ])('reads %j', text => {
    expect(parseCoordinates(text)).toEqual(buildValidResult(40.4168, -3.7038));
  });

  it('reads two decimal commas around a separating comma', () => {
    expect(parseCoordinates('41,4036,2,1744')).toEqual(buildValidResult(41.4036, 2.1744));
  });

  it('keeps the sign of zero degrees', () => {
    expect(parseCoordinates(`39°30' -0°30'`)).toEqual(buildValidResult(39.5, -0.5));
  });

  it('swaps a pair that is near Spain only when read longitude first', () => {
    expect(parseCoordinates('-3.7038, 40.4168')).toEqual(buildValidResult(40.4168, -3.7038, true));
  });

  it('does not swap a position abroad', () => {
    expect(parseCoordinates('48.8566, 2.3522')).toEqual(buildValidResult(48.8566, 2.3522));
  });

  it('does not swap explicit hemispheres', () => {
    expect(parseCoordinates('3.7S 40.4E')).toEqual(buildValidResult(-3.7, 40.4));
  });

  it.each(['40,5,3', '40.4N 3.7S', '40.4 -3.7 650', '40.416.775, -3.703.790', `40° 25'`])(
    'reports %j as ambiguous',
    text => {
      expect(parseCoordinates(text)).toEqual({ status: 'ambiguous' });
    },
  );

  it.each(['440291 4474254', '95.1, -3.7', `40°75'N 3°42'W`])(
    'reports %j as out of range',
    text => {
      expect(parseCoordinates(text)).toEqual({ status: 'outOfRange' });
    },
  );

  it.each(['', 'Madrid', '28013', '40,4168', 'Calle Mayor 12, 28013', 'A-6 km 23'])(
    'leaves %j to the place search',
    text => {
      expect(parseCoordinates(text)).toBeNull();
    },
  );

  it('reads back any formatted position in Spain', () => {
    const latitudes = fc.double({ min: 27.5, max: 44, noNaN: true });
    const longitudes = fc.double({ min: -18.5, max: 4.5, noNaN: true });
    fc.assert(
      fc.property(latitudes, longitudes, (latitude, longitude) => {
        const text = formatCoordinates([longitude, latitude]);
        expect(parseCoordinates(text)).toEqual(buildValidResult(latitude, longitude));
      }),
      { seed: 1 },
    );
  });
});
