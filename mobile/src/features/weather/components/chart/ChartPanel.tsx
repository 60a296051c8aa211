import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { Row, Stack, Text } from '../../../../components/ui';
import { useFormatter } from '../../../../i18n';
import { colors } from '../../../../theme';
import { formatMeasurementNumber } from '../../measurements';
import type { MeasuredKind } from '../../measurements';
import { getChartTimeMs, getChartX, VALUE_AXIS_WIDTH } from './geometry';
import type { ChartFrame, ChartScale, Interval } from './geometry';
import { ChartLabel, MARK_STYLES } from './marks';
import type { MarkStyle } from './marks';

const TIME_AXIS_HEIGHT = 16;
const LABEL_HEIGHT = 11;
/** Keeps a flight of a few minutes visible. */
const MIN_BAND_WIDTH = 4;

export interface PanelProps {
  frame: ChartFrame;
  onSelectTime(timeMs: number): void;
}

interface ChartPanelProps extends PanelProps {
  title: string;
  /** The selected hour's value. */
  value: string;
  legend?: ReactNode;
  kind: MeasuredKind;
  height: number;
  domain: [min: number, max: number];
  /** At most two, in ascending order. */
  limits: { value: number; color?: string }[];
  /** Labelled on the value axis, to give the plot a scale. */
  peakValue?: number;
  renderSeries(scale: ChartScale): ReactNode;
}

function TimeBackground({ frame, height }: Pick<ChartPanelProps, 'frame' | 'height'>): ReactNode {
  const renderBand = (interval: Interval, style: MarkStyle): ReactNode => {
    const x = getChartX(frame, interval.startMs);
    const width = getChartX(frame, interval.endMs) - x;
    return (
      width > 0 && <Rect x={x} width={Math.max(MIN_BAND_WIDTH, width)} height={height} {...style} />
    );
  };
  return (
    <G>
      {renderBand(frame.day, MARK_STYLES.sunDown)}
      {frame.daylight && renderBand(frame.daylight, { fill: colors.surface })}
      {renderBand(frame.flight, MARK_STYLES.flight)}
      <Line
        x1={VALUE_AXIS_WIDTH}
        x2={frame.width}
        y1={height}
        y2={height}
        stroke={colors.borderStrong}
      />
      {frame.ticks.map(({ timeMs, label }) => (
        <ChartLabel key={timeMs} x={getChartX(frame, timeMs)} y={height + 13} textAnchor="middle">
          {label}
        </ChartLabel>
      ))}
    </G>
  );
}

function LimitLines({
  frame,
  kind,
  limits,
  scale,
}: Pick<ChartPanelProps, 'frame' | 'kind' | 'limits'> & { scale: ChartScale }): ReactNode {
  const formatter = useFormatter();
  return limits.map(({ value, color = colors.danger }, index) => {
    const y = scale.getY(value);
    const lowerLimit = limits[index - 1];
    const labelY = lowerLimit ? Math.min(y, scale.getY(lowerLimit.value) - LABEL_HEIGHT) : y;
    return (
      <G key={value}>
        <Line
          x1={VALUE_AXIS_WIDTH}
          x2={frame.width}
          y1={y}
          y2={y}
          {...MARK_STYLES.limit}
          stroke={color}
        />
        <ChartLabel x={VALUE_AXIS_WIDTH - 4} y={labelY + 4} textAnchor="end" fill={color}>
          {formatMeasurementNumber(formatter, { kind, value, limit: value })}
        </ChartLabel>
      </G>
    );
  });
}

/** Omitted where it would overlap a limit's label. */
function PeakLabel({
  kind,
  limits,
  peakValue,
  scale,
}: Pick<ChartPanelProps, 'kind' | 'limits' | 'peakValue'> & { scale: ChartScale }): ReactNode {
  const formatter = useFormatter();
  if (peakValue === undefined) return null;
  const y = scale.getY(peakValue);
  if (limits.some(({ value }) => Math.abs(scale.getY(value) - y) < 1.5 * LABEL_HEIGHT)) return null;
  return (
    <ChartLabel x={VALUE_AXIS_WIDTH - 4} y={y + 4} textAnchor="end">
      {formatMeasurementNumber(formatter, { kind, value: peakValue })}
    </ChartLabel>
  );
}

/** One quantity over a day. Screen readers skip the plot and read the selected hour's values. */
export function ChartPanel(props: ChartPanelProps): ReactNode {
  const { frame, title, value, legend, kind, height, limits, renderSeries, onSelectTime } = props;
  const [min, max] = props.domain;
  const scale: ChartScale = {
    getX: timeMs => getChartX(frame, timeMs),
    getY: plottedValue => (height * (max - plottedValue)) / (max - min),
  };
  const cursorX = scale.getX((frame.selectedHour.startMs + frame.selectedHour.endMs) / 2);
  return (
    <Stack gap="sm">
      <Row accessible>
        <Stack fill>
          <Text variant="bodyStrong">{title}</Text>
        </Stack>
        <Text variant="bodyStrong">{value}</Text>
      </Row>
      {legend}
      <View
        aria-hidden
        testID={`weather-plot-${kind}`}
        style={[styles.plot, { height: height + TIME_AXIS_HEIGHT }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={event =>
          onSelectTime(getChartTimeMs(frame, event.nativeEvent.locationX))
        }
      >
        {frame.width > 0 && (
          <Svg width={frame.width} height={height + TIME_AXIS_HEIGHT}>
            <TimeBackground frame={frame} height={height} />
            <LimitLines frame={frame} kind={kind} limits={limits} scale={scale} />
            <PeakLabel kind={kind} limits={limits} peakValue={props.peakValue} scale={scale} />
            <Line x1={cursorX} x2={cursorX} y1={0} y2={height} stroke={colors.controlOutline} />
            {renderSeries(scale)}
          </Svg>
        )}
      </View>
    </Stack>
  );
}

// `box-only` makes the view itself the touch target, so that `locationX` is relative to it.
const styles = StyleSheet.create({ plot: { pointerEvents: 'box-only' } });
