import { MS_PER_HOUR } from '@vencejo/core';
import type { ReactNode } from 'react';
import { Path, Rect, Text as SvgText } from 'react-native-svg';
import type { PathProps, TextProps } from 'react-native-svg';
import { colors, fonts } from '../../../../theme';
import { buildLinePath } from './geometry';
import type { ChartPoint, ChartScale } from './geometry';

export type MarkStyle = Pick<
  PathProps,
  'fill' | 'fillOpacity' | 'stroke' | 'strokeWidth' | 'strokeDasharray'
>;

/** Shared by the plots and their legends. */
export const MARK_STYLES = {
  primaryLine: { stroke: colors.navy, strokeWidth: 2.2 },
  secondaryLine: { stroke: colors.textSecondary, strokeWidth: 1.2 },
  limit: { stroke: colors.danger, strokeWidth: 1, strokeDasharray: [4, 3] },
  bar: { fill: colors.controlOutline, fillOpacity: 0.35 },
  breachedBar: { fill: colors.danger, fillOpacity: 0.35 },
  flight: { fill: colors.accent, fillOpacity: 0.3 },
  sunDown: { fill: colors.divider },
} satisfies Record<string, MarkStyle>;

const BAR_GAP = 2;

export function ChartLabel(props: TextProps): ReactNode {
  return <SvgText fontFamily={fonts.medium} fontSize={11} fill={colors.textSecondary} {...props} />;
}

interface SeriesProps {
  points: ChartPoint[];
  scale: ChartScale;
}

export function LineSeries({
  points,
  scale,
  style,
}: SeriesProps & { style: MarkStyle }): ReactNode {
  const path = buildLinePath(points, scale);
  return path ? <Path d={path} fill="none" strokeLinejoin="round" {...style} /> : null;
}

/** Each bar covers the hour before its point's time, which is what the value describes. */
export function HourBars({ points, scale, limit }: SeriesProps & { limit: number }): ReactNode {
  const { getX, getY } = scale;
  return points.map(({ timeMs, value }) => {
    const x = getX(timeMs - MS_PER_HOUR);
    const width = getX(timeMs) - x - BAR_GAP;
    if (value === null || width <= 0) return null;
    // A zero keeps a visible stub, which tells it apart from an unknown value.
    const height = Math.max(2, getY(0) - getY(value));
    return (
      <Rect
        key={timeMs}
        x={x + BAR_GAP / 2}
        y={getY(0) - height}
        width={width}
        height={height}
        rx={2}
        {...(value >= limit ? MARK_STYLES.breachedBar : MARK_STYLES.bar)}
      />
    );
  });
}
