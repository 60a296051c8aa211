import { isApplyingHit } from '@vencejo/core';
import type { ZoneHit } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { i18n, useFormatter } from '../../../i18n';
import type { Formatter } from '../../../i18n';
import { colors, fonts, layerColors, radii } from '../../../theme';

const WIDTH = 328;
const HEIGHT = 148;
const GROUND_Y = 108;
const FLIGHT_X = 32;
const ZONES_X = 64;
const COLUMN_GAP = 8;
/** A floor beyond the scale is drawn as a stub at the top. */
const MIN_COLUMN_HEIGHT = 10;
const MAX_COLUMN_COUNT = 4;
const LABEL_CHARACTER_WIDTH = 6.5;
const MIN_SCALE_M = 160;
const SCALE_HEADROOM = 4 / 3;

interface ZoneColumn {
  label: string;
  floorText: string;
  floorHeightM: number | null;
  color: string;
}

function describeFloor(floorHeightM: number | null, formatter: Formatter): string {
  if (floorHeightM === null) return i18n.t('airspace.sideView.unknownFloor');
  return i18n.t('airspace.startsAt', { height: formatter.formatHeight(floorHeightM) });
}

function listColumns(hits: readonly ZoneHit[], formatter: Formatter): ZoneColumn[] {
  const columns = hits
    .filter(hit => isApplyingHit(hit) || hit.applies === 'above')
    .map(({ identifier, name, layer, floorHeightM = null }) => ({
      label: identifier || name,
      floorText: describeFloor(floorHeightM, formatter),
      floorHeightM,
      color: layerColors[layer],
    }));
  const uniqueColumns = new Map(columns.map(column => [JSON.stringify(column), column]));
  return [...uniqueColumns.values()].slice(0, MAX_COLUMN_COUNT);
}

interface LabelProps {
  x: number;
  y: number;
  text: string;
  color?: string;
}

function Label({ x, y, text, color = colors.textSecondary }: LabelProps): ReactNode {
  return (
    <SvgText
      x={x}
      y={y}
      fill={color}
      fontFamily={fonts.semibold}
      fontSize={10.5}
      textAnchor="middle"
    >
      {text}
    </SvgText>
  );
}

interface ColumnProps {
  column: ZoneColumn;
  x: number;
  width: number;
  floorY: number;
}

function Column({
  column: { label, floorText, floorHeightM, color },
  x,
  width,
  floorY,
}: ColumnProps): ReactNode {
  const maxLength = Math.floor((width + COLUMN_GAP) / LABEL_CHARACTER_WIDTH);
  const shortLabel = label.length > maxLength ? `${label.slice(0, maxLength - 2)}…` : label;
  return (
    <G>
      {floorHeightM === null ? (
        <Rect
          x={x}
          y={-1}
          width={width}
          height={floorY}
          fill={color}
          fillOpacity={0.06}
          stroke={color}
          strokeDasharray="3 3"
        />
      ) : (
        <>
          <Rect x={x} width={width} height={floorY} fill={color} fillOpacity={0.16} />
          <Rect x={x} y={floorY - 2} width={width} height={2} fill={color} />
        </>
      )}
      <Label x={x + width / 2} y={GROUND_Y + 17} text={shortLabel} color={colors.text} />
      <Label x={x + width / 2} y={GROUND_Y + 31} text={floorText} />
    </G>
  );
}

interface SideViewProps {
  hits: readonly ZoneHit[];
  maxHeightM: number;
}

/** The ground, the flight's height and the floors of the most relevant zones over the area. */
export function SideView({ hits, maxHeightM }: SideViewProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const columns = listColumns(hits, formatter);
  if (columns.length === 0) return null;

  const scaleM = Math.max(MIN_SCALE_M, maxHeightM * SCALE_HEADROOM);
  const toY = (heightM: number): number =>
    Math.max(MIN_COLUMN_HEIGHT, GROUND_Y * (1 - heightM / scaleM));
  const flightY = toY(maxHeightM);
  const columnPitch = (WIDTH - ZONES_X) / columns.length;
  const height = formatter.formatHeight(maxHeightM);
  const floors = columns.map(column => `${column.label}: ${column.floorText}`).join('; ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('airspace.sideView.label', { height, floors })}
      style={styles.frame}
    >
      <Svg width="100%" height="100%" preserveAspectRatio="none" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect y={flightY} width={WIDTH} height={GROUND_Y - flightY} fill={colors.accentTint} />
        <Rect y={GROUND_Y} width={WIDTH} height={HEIGHT - GROUND_Y} fill={colors.divider} />
        <Line x2={WIDTH} y1={GROUND_Y} y2={GROUND_Y} stroke={colors.controlOutline} />
        {columns.map((column, index) => (
          <Column
            key={index}
            column={column}
            x={ZONES_X + index * columnPitch}
            width={columnPitch - COLUMN_GAP}
            floorY={toY(column.floorHeightM ?? 0)}
          />
        ))}
        <G stroke={colors.accent} strokeWidth={1.5}>
          <Line x1={FLIGHT_X} x2={FLIGHT_X} y1={GROUND_Y} y2={flightY} />
          <Line x1={FLIGHT_X} x2={WIDTH} y1={flightY} y2={flightY} strokeDasharray="5 4" />
          <Circle cx={FLIGHT_X} cy={flightY} r={4} fill={colors.accent} />
        </G>
        <Label x={FLIGHT_X} y={flightY - 10} text={height} color={colors.accent} />
        <Label x={FLIGHT_X} y={GROUND_Y + 17} text={t('airspace.sideView.ground')} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: WIDTH / HEIGHT,
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
});
