import { getLocalDate } from '@vencejo/core';
import type { Weather, WeatherDay, WeatherFlight } from '@vencejo/core';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { memo, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Icon, Row, Text } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import { DayChart } from './chart/DayChart';
import { CurrentConditions } from './CurrentConditions';
import { DayTab } from './DayTab';

const SUN_EVENTS = [
  ['sunrise', Sunrise],
  ['sunset', Sunset],
] as const;

function SunTimes({ day, timeZone }: { day: WeatherDay; timeZone: string }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Row wrap gap="lg" justify="center">
      {SUN_EVENTS.map(([event, icon]) => {
        const instant = day[event];
        return instant ? (
          <Row key={event} gap="xs">
            <Icon icon={icon} size={16} />
            <Text variant="caption" color="textSecondary">
              {t(`weather.${event}`, { time: formatter.formatTime(instant, timeZone) })}
            </Text>
          </Row>
        ) : null;
      })}
    </Row>
  );
}

interface ForecastCardProps {
  weather: Weather;
  flight: WeatherFlight;
}

/** Current conditions, the five days, and the selected day's hourly chart. */
export const ForecastCard = memo(function ForecastCard({
  weather,
  flight,
}: ForecastCardProps): ReactNode {
  const nowMs = useNow();
  const [selection, setSelection] = useState<{ date: string; flightStart: string } | null>(null);
  if (!weather.forecast && !weather.kp) return null;

  const today = getLocalDate(nowMs, weather.timeZone);
  const flightDate = getLocalDate(flight.start, weather.timeZone);
  const days = weather.forecast?.days.filter(({ date }) => date >= today) ?? [];
  // Moving the flight discards the selection, so that the chart follows the flight.
  const selectedDate = selection?.flightStart === flight.start ? selection.date : flightDate;
  const selectedDay = days.find(({ date }) => date === selectedDate) ?? days[0];
  return (
    <Card testID="weather-forecast">
      <CurrentConditions weather={weather} windLimitMs={flight.windLimitMs} nowMs={nowMs} />
      {selectedDay && (
        <>
          <Row role="tablist" gap="xs" align="stretch">
            {days.map(day => (
              <DayTab
                key={day.date}
                weather={weather}
                flight={flight}
                day={day}
                isToday={day.date === today}
                isFlightDay={day.date === flightDate}
                isSelected={day === selectedDay}
                onPress={() => setSelection({ date: day.date, flightStart: flight.start })}
              />
            ))}
          </Row>
          <SunTimes day={selectedDay} timeZone={weather.timeZone} />
          <Divider />
          <DayChart
            key={`${selectedDay.date} ${flight.start}`}
            weather={weather}
            flight={flight}
            day={selectedDay}
            nowMs={nowMs}
          />
        </>
      )}
    </Card>
  );
});
