import { getAreaBbox } from '@vencejo/core';
import type { FlightArea, PolygonArea } from '@vencejo/core';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Polygon, Rect } from 'react-native-svg';
import { radii, tones } from '../../../theme';
import type { Tone } from '../../../theme';

const SIZE = 44;
const SHAPE_SIZE = 28;

function projectOutline(area: PolygonArea): string {
  const [west, south, east, north] = getAreaBbox(area);
  const longitudeScale = Math.cos((south * Math.PI) / 180);
  const scale =
    SHAPE_SIZE / Math.max((east - west) * longitudeScale, north - south, Number.EPSILON);
  const points = (area.coordinates[0] ?? []).map(([longitude, latitude]) => [
    SIZE / 2 + (longitude - (west + east) / 2) * longitudeScale * scale,
    SIZE / 2 - (latitude - (south + north) / 2) * scale,
  ]);
  return points.join(' ');
}

export function AreaThumbnail({ area, tone }: { area: FlightArea; tone: Tone }): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <Svg aria-hidden width={SIZE} height={SIZE}>
      <Rect width={SIZE} height={SIZE} rx={radii.control} fill={background} />
      <G
        fill={foreground}
        fillOpacity={0.16}
        stroke={foreground}
        strokeWidth={1.5}
        strokeLinejoin="round"
      >
        {area.type === 'Point' ? (
          <Circle cx={SIZE / 2} cy={SIZE / 2} r={SHAPE_SIZE / 2} />
        ) : (
          <Polygon points={projectOutline(area)} />
        )}
      </G>
    </Svg>
  );
}
