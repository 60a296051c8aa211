import {
  getNearestTemperatureLimitC,
  getStrongestWindMs,
  getWindLimitMs,
  WEATHER_LIMITS,
} from '@vencejo/core';
import type { WeatherFlight, WeatherHour } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { useFormatter } from '../../../../i18n';
import { colors } from '../../../../theme';
import type { ConditionTexts } from '../../snapshotText';
import { ChartPanel } from './ChartPanel';
import type { PanelProps } from './ChartPanel';
import { findPeakValue, listKnownValues, toChartPoints } from './geometry';
import type { ChartScale } from './geometry';
import { Legend } from './Legend';
import { HourBars, LineSeries, MARK_STYLES } from './marks';

/** Points south, which is where a wind from 0° blows to. */
const ARROW_PATH = 'M0 5L-3.5 -5L0 -2.5L3.5 -5Z';
const ARROW_Y = 10;
/** Leaves the top of the wind plot to the direction arrows. */
const WIND_HEADROOM_FACTOR = 1.25;
const TEMPERATURE_MARGIN_C = 4;

interface ForecastPanelProps extends PanelProps {
  hours: WeatherHour[];
  /** The selected hour's values. */
  texts: ConditionTexts;
}

function DirectionArrows({ hours, scale }: { hours: WeatherHour[]; scale: ChartScale }): ReactNode {
  return toChartPoints(hours, hour => hour.windDirectionDeg).map(
    ({ timeMs, value }, index) =>
      index % 2 === 1 &&
      value !== null && (
        <Path
          key={timeMs}
          d={ARROW_PATH}
          fill={colors.textSecondary}
          transform={`translate(${scale.getX(timeMs)} ${ARROW_Y}) rotate(${value})`}
        />
      ),
  );
}

export function WindPanel({
  hours,
  texts,
  flight,
  ...panel
}: ForecastPanelProps & { flight: WeatherFlight }): ReactNode {
  const { t } = useTranslation();
  const height = useFormatter().formatHeight(flight.maxHeightM);
  const aloft = toChartPoints(hours, hour => getStrongestWindMs(hour, flight.maxHeightM));
  const ground = toChartPoints(hours, hour => hour.windAt10mMs);
  // The first row's gusts belong to the previous day.
  const gusts = toChartPoints(hours.slice(1), hour => hour.gustMs);
  const peakMs = findPeakValue([...aloft, ...ground, ...gusts]);
  const maxMs = Math.max(WEATHER_LIMITS.gustMs, peakMs ?? 0);
  const legendItems = [
    {
      label: t('weather.label.upToHeight', { height }),
      style: MARK_STYLES.primaryLine,
      value: texts.wind,
    },
    { label: t('weather.label.ground'), style: MARK_STYLES.secondaryLine, value: texts.groundWind },
    { label: t('weather.label.gusts'), style: MARK_STYLES.bar, value: texts.gusts },
  ];
  return (
    <ChartPanel
      {...panel}
      kind="wind"
      title={t('weather.label.wind')}
      value={texts.direction}
      legend={<Legend items={legendItems} />}
      height={132}
      peakValue={peakMs}
      domain={[0, maxMs * WIND_HEADROOM_FACTOR]}
      limits={[{ value: getWindLimitMs(flight.windLimitMs) }, { value: WEATHER_LIMITS.gustMs }]}
      renderSeries={scale => (
        <>
          <HourBars points={gusts} scale={scale} limit={WEATHER_LIMITS.gustMs} />
          <LineSeries points={ground} scale={scale} style={MARK_STYLES.secondaryLine} />
          <LineSeries points={aloft} scale={scale} style={MARK_STYLES.primaryLine} />
          <DirectionArrows hours={hours} scale={scale} />
        </>
      )}
    />
  );
}

export function RainPanel({ hours, texts, ...panel }: ForecastPanelProps): ReactNode {
  const { t } = useTranslation();
  const points = toChartPoints(hours, hour => hour.precipitationPercent);
  const limit = WEATHER_LIMITS.precipitationPercent;
  return (
    <ChartPanel
      {...panel}
      kind="precipitation"
      title={t('weather.label.rainProbability')}
      value={texts.rain}
      height={48}
      domain={[0, 100]}
      limits={[{ value: limit }]}
      renderSeries={scale => <HourBars points={points} scale={scale} limit={limit} />}
    />
  );
}

/** Omits a limit that no value is near, because it would flatten the line. */
function listTemperatureLimitsC(temperaturesC: number[]): number[] {
  const nearestLimitsC = temperaturesC.map(getNearestTemperatureLimitC);
  return [WEATHER_LIMITS.minTemperatureC, WEATHER_LIMITS.maxTemperatureC].filter(
    limitC => nearestLimitsC.length === 0 || nearestLimitsC.includes(limitC),
  );
}

export function TemperaturePanel({ hours, texts, ...panel }: ForecastPanelProps): ReactNode {
  const { t } = useTranslation();
  const points = toChartPoints(hours, hour => hour.temperatureC);
  const temperaturesC = listKnownValues(points);
  const limitsC = listTemperatureLimitsC(temperaturesC);
  const plottedC = [...temperaturesC, ...limitsC];
  return (
    <ChartPanel
      {...panel}
      kind="temperature"
      title={t('weather.label.temperature')}
      value={texts.temperature}
      height={56}
      peakValue={findPeakValue(points)}
      domain={[
        Math.min(...plottedC) - TEMPERATURE_MARGIN_C,
        Math.max(...plottedC) + TEMPERATURE_MARGIN_C,
      ]}
      limits={limitsC.map(value => ({ value }))}
      renderSeries={scale => (
        <LineSeries points={points} scale={scale} style={MARK_STYLES.primaryLine} />
      )}
    />
  );
}
