import {
  createWeatherSnapshot,
  getDaySpan,
  getSpanBounds,
  MS_PER_HOUR,
  selectKpSlots,
} from '@vencejo/core';
import type { Weather, WeatherDay, WeatherFlight } from '@vencejo/core';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../../../components/ui';
import { useFormatter } from '../../../../i18n';
import { describeConditions } from '../../snapshotText';
import { RainPanel, TemperaturePanel, WindPanel } from './ForecastPanels';
import type { ChartFrame, Interval } from './geometry';
import { HourStepper } from './HourStepper';
import { KpPanel } from './KpPanel';
import { Legend } from './Legend';
import { MARK_STYLES } from './marks';

const HOURS_PER_TICK = 3;

interface DayChartProps {
  weather: Weather;
  flight: WeatherFlight;
  day: WeatherDay;
  nowMs: number;
}

/** The flight's start if it is on this day; otherwise now, or else noon. */
function getInitialTimeMs(
  { startMs, endMs }: Interval,
  flightStartMs: number,
  nowMs: number,
): number {
  const isInDay = (timeMs: number): boolean => timeMs >= startMs && timeMs < endMs;
  return [flightStartMs, nowMs].find(isInDay) ?? (startMs + endMs) / 2;
}

function getHourInterval(timeMs: number): Interval {
  const startMs = Math.floor(timeMs / MS_PER_HOUR) * MS_PER_HOUR;
  return { startMs, endMs: startMs + MS_PER_HOUR };
}

function getDaylightInterval({ sunrise, sunset }: WeatherDay): Interval | null {
  return sunrise && sunset ? { startMs: Date.parse(sunrise), endMs: Date.parse(sunset) } : null;
}

/** Wind, rain, temperature and Kp on one time axis. Tapping a plot selects an hour in all four. */
export function DayChart({ weather, flight, day, nowMs }: DayChartProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = weather;
  const daySpan = getDaySpan(day.date, timeZone);
  const dayBounds = getSpanBounds(daySpan);
  const flightBounds = getSpanBounds(flight);
  const [width, setWidth] = useState(0);
  const [selectedMs, setSelectedMs] = useState(
    getInitialTimeMs(dayBounds, flightBounds.startMs, nowMs),
  );

  const dayEnd = new Date(dayBounds.endMs).toISOString();
  const hours =
    weather.forecast?.hours.filter(({ time }) => time >= daySpan.start && time <= dayEnd) ?? [];
  const frame: ChartFrame = {
    width,
    day: dayBounds,
    daylight: getDaylightInterval(day),
    flight: flightBounds,
    selectedHour: getHourInterval(selectedMs),
    ticks: hours
      .slice(0, -1)
      .map(({ time }) => ({
        timeMs: Date.parse(time),
        label: formatter.formatInstant(time, 'HH', timeZone),
      }))
      .filter(({ label }) => Number(label) % HOURS_PER_TICK === 0),
  };
  const selectedSpan = {
    start: new Date(frame.selectedHour.startMs).toISOString(),
    durationMin: 60,
  };
  const selectedConditions = createWeatherSnapshot(weather, { ...flight, ...selectedSpan });
  const texts = describeConditions(selectedConditions, t, formatter);
  const panel = { frame, onSelectTime: setSelectedMs };
  const hasFlight =
    flightBounds.startMs < dayBounds.endMs && flightBounds.endMs > dayBounds.startMs;
  const legendItems = (['flight', 'limit', 'sunDown'] as const)
    .filter(mark => mark !== 'flight' || hasFlight)
    .map(mark => ({ label: t(`weather.chart.${mark}`), style: MARK_STYLES[mark] }));
  return (
    <Stack
      gap="md"
      testID="weather-chart"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <HourStepper {...panel} texts={texts} timeZone={timeZone} />
      <WindPanel {...panel} hours={hours} texts={texts} flight={flight} />
      <Legend items={legendItems} />
      <RainPanel {...panel} hours={hours} texts={texts} />
      <TemperaturePanel {...panel} hours={hours} texts={texts} />
      <KpPanel
        {...panel}
        slots={selectKpSlots(weather.kp?.slots ?? [], daySpan)}
        value={texts.kp}
      />
    </Stack>
  );
}
