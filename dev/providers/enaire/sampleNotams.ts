import { buildNotam } from './features';
import { getSampleNotamEndMs, getUtcMidnightMs, SAMPLE_CITIES, SAMPLE_SITES } from './sampleSites';
import type { SampleCity } from './sampleSites';
import { buildCircleRing, offsetPosition } from './shapes';
import type { EsriFeature } from './shapes';

type NotamDraft = Parameters<typeof buildNotam>;

function draftCityNotams({ name, center }: SampleCity, nowMs: number): NotamDraft[] {
  const cityName = name.toUpperCase();
  return [
    [
      {
        areaSactaName: `EJERCICIO ${cityName} NORTE`,
        itemD: '0800-1400',
        itemE:
          'TEMPORARY RESTRICTED AREA FOR MILITARY EXERCISES.\nUNMANNED AIRCRAFT FLIGHTS PROHIBITED.',
      },
      buildCircleRing(offsetPosition(center, 17_000, 15_000), 3000),
    ],
    [
      {
        areaSactaName: `DRONES ${cityName} OESTE`,
        qcode: 'WULW',
        itemC: getUtcMidnightMs(nowMs, 30),
        itemD: 'SR-SS',
        itemE: 'UNMANNED AIRCRAFT ACTIVITY.',
        itemG: '00120M AGL',
      },
      buildCircleRing(offsetPosition(center, -7000, 2000), 1500),
    ],
    [
      {
        areaSactaName: `EVENTO ${cityName} CENTRO`,
        itemB: getUtcMidnightMs(nowMs, 4),
        itemE: 'TEMPORARY RESTRICTED AREA DUE TO A PUBLIC EVENT.',
      },
      buildCircleRing(offsetPosition(center, 1000, 2500), 1850),
    ],
  ];
}

export function buildSampleNotams(nowMs: number): EsriFeature[] {
  const { position, notamName } = SAMPLE_SITES.aerodromeRing;
  const drafts: NotamDraft[] = [
    [
      {
        areaSactaName: notamName,
        itemC: getSampleNotamEndMs(nowMs),
        itemE: 'TEMPORARY RESTRICTED AREA FOR PARACHUTE JUMPING EXERCISES.',
      },
      buildCircleRing(position, 1500),
    ],
    ...SAMPLE_CITIES.flatMap(city => draftCityNotams(city, nowMs)),
  ];
  const year = new Date(nowMs).getUTCFullYear() % 100;
  const validity = { itemB: getUtcMidnightMs(nowMs, 0), itemC: getUtcMidnightMs(nowMs, 6) };
  return drafts.map(([attributes, ring], index) =>
    buildNotam({ notamId: `X${9000 + index}/${year}`, ...validity, ...attributes }, ring),
  );
}
