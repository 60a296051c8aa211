import {
  CenteredTextSymbolizer,
  CircleSymbolizer,
  exp,
  linear,
  LineSymbolizer,
  OffsetTextSymbolizer,
  Padding,
  PolygonSymbolizer,
} from 'protomaps-leaflet';
import type {
  Feature,
  Filter,
  LabelRule,
  PaintRule,
  PaintSymbolizer,
  TextSymbolizerOptions,
} from 'protomaps-leaflet';
import type { TileLayerName } from '../shared/tilePacks';

/** Low in saturation, so that colour is left to the zones and the flight area. */
export const baseColors = {
  water: '#C9DFF0',
  spain: '#F8F7F2',
  abroad: '#E9E9E6',
  town: '#ECE8DF',
  road: '#FFFFFF',
  roadCasing: '#D8D3C6',
  motorway: '#FBEFCB',
  motorwayCasing: '#DFCC98',
  rail: '#BFC2C9',
  boundary: '#B4AFBF',
  runway: '#8E96A6',
  airfield: '#4A5876',
  cityLabel: '#2B303B',
  townLabel: '#555B68',
};

const AIRFIELD_KINDS = ['large_airport', 'medium_airport', 'small_airport', 'heliport'];
const CITY_POPULATION = 140_000;
const TOWN_POPULATION = 20_000;

function toStops(valueByZoom: Record<number, number>): number[][] {
  return Object.entries(valueByZoom).map(([zoom, value]) => [Number(zoom), value]);
}

const getCoarseOpacity = linear(toStops({ 12: 1, 15: 0 }));

/** Small-scale data can be hundreds of metres off, so it fades out before a pilot draws by it. */
function getOpacity(zoom: number, feature?: Feature): number {
  return feature?.props.isPrecise ? 1 : getCoarseOpacity(zoom);
}

function matchKinds(kinds: string[]): Filter {
  return (zoom, { props }) => zoom >= Number(props.minZoom) && kinds.includes(String(props.kind));
}

function createRule(
  dataLayer: TileLayerName,
  kinds: string[],
  symbolizer: PaintSymbolizer,
): PaintRule {
  return { dataLayer, filter: matchKinds(kinds), symbolizer };
}

function createLine(color: string, widthByZoom: Record<number, number>): LineSymbolizer {
  const width = exp(1.4, toStops(widthByZoom));
  return new LineSymbolizer({ color, width, opacity: getOpacity, lineJoin: 'round' });
}

function createFill(fill: string): PolygonSymbolizer {
  return new PolygonSymbolizer({ fill, opacity: getOpacity });
}

/** From zoom 13 the width is that of a 45 m runway. */
const runwayLine = new LineSymbolizer({
  color: baseColors.runway,
  width: exp(2, toStops({ 10: 1.5, 13: 3, 19: 192 })),
  opacity: linear(toStops({ 14: 1, 17: 0.35 })),
});

const airfieldDot = new CircleSymbolizer({
  radius: 2.5,
  fill: baseColors.road,
  stroke: baseColors.airfield,
  width: 2,
});

export const paintRules: PaintRule[] = [
  createRule('land', ['other'], new PolygonSymbolizer({ fill: baseColors.abroad })),
  createRule('land', ['spain'], new PolygonSymbolizer({ fill: baseColors.spain })),
  createRule('towns', ['town'], createFill(baseColors.town)),
  createRule('lakes', ['lake'], createFill(baseColors.water)),
  createRule('rivers', ['river'], createLine(baseColors.water, { 7: 0.8, 14: 4 })),
  createRule('boundaries', ['municipalities'], createLine(baseColors.boundary, { 11: 0.3 })),
  createRule('boundaries', ['provinces'], createLine(baseColors.boundary, { 7: 0.4, 12: 1 })),
  createRule(
    'boundaries',
    ['autonomous_regions'],
    createLine(baseColors.boundary, { 5: 0.7, 12: 1.6 }),
  ),
  createRule('railways', ['rail'], createLine(baseColors.rail, { 9: 0.6, 18: 3 })),
  createRule('roads', ['street'], createLine(baseColors.roadCasing, { 13: 1, 18: 13 })),
  createRule(
    'roads',
    ['minor', 'main'],
    createLine(baseColors.roadCasing, { 8: 1, 11: 3, 18: 18 }),
  ),
  createRule('roads', ['street'], createLine(baseColors.road, { 13: 0.4, 18: 11 })),
  createRule('roads', ['minor', 'main'], createLine(baseColors.road, { 8: 0.1, 11: 1.8, 18: 15 })),
  createRule(
    'roads',
    ['motorway'],
    createLine(baseColors.motorwayCasing, { 6: 0.7, 10: 3.2, 18: 26 }),
  ),
  createRule('roads', ['motorway'], createLine(baseColors.motorway, { 7: 0.1, 10: 1.8, 18: 23 })),
  createRule('airfields', ['runway'], runwayLine),
  createRule('airfields', AIRFIELD_KINDS, airfieldDot),
];

function getTextStyle(weight: 500 | 600, size: number, fill: string): TextSymbolizerOptions {
  const font = `${weight} ${size}px Inter`;
  return { font, fill, stroke: baseColors.spain, width: 1.5, lineHeight: 1.4 };
}

function createPlaceRule(filter: Filter, style: TextSymbolizerOptions): LabelRule {
  return {
    dataLayer: 'places',
    filter,
    sort: (a, b) => Number(b.population) - Number(a.population),
    symbolizer: new Padding(7, new CenteredTextSymbolizer(style)),
  };
}

function matchPopulation(min: number, max: number): Filter {
  const isSettlement = matchKinds(['settlement']);
  return (zoom, feature) => {
    const population = Number(feature.props.population);
    return isSettlement(zoom, feature) && population >= min && population < max;
  };
}

/** Where labels collide, the earlier rule wins. */
export const labelRules: LabelRule[] = [
  createPlaceRule(
    matchPopulation(CITY_POPULATION, Infinity),
    getTextStyle(600, 14, baseColors.cityLabel),
  ),
  createPlaceRule(
    matchPopulation(TOWN_POPULATION, CITY_POPULATION),
    getTextStyle(600, 12, baseColors.townLabel),
  ),
  {
    dataLayer: 'airfields',
    filter: matchKinds(AIRFIELD_KINDS),
    symbolizer: new OffsetTextSymbolizer({
      ...getTextStyle(600, 10, baseColors.airfield),
      offsetX: 6,
      offsetY: 4,
    }),
  },
  createPlaceRule(matchPopulation(0, TOWN_POPULATION), getTextStyle(500, 11, baseColors.townLabel)),
  createPlaceRule(matchKinds(['district']), {
    ...getTextStyle(500, 10, baseColors.townLabel),
    textTransform: 'uppercase',
    lineHeight: 1.6,
  }),
];
