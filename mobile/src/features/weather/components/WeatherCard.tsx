import { createWeatherSnapshot, getForecastAvailableDate, getLocalDate } from '@vencejo/core';
import type { WeatherFlight } from '@vencejo/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useMemo } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, LoadingState, Stack } from '../../../components/ui';
import { useIsOnline, useNow } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import { useStableFlight } from '../hooks/useStableFlight';
import type { WeatherState } from '../hooks/useWeather';
import { formatSpan } from '../measurements';
import { ConditionsSummary } from './ConditionsSummary';
import { ForecastCard } from './ForecastCard';
import { WeatherSources } from './WeatherSources';

interface WeatherCardProps {
  state: WeatherState;
  flight: WeatherFlight;
  timeZone: string;
}

/** Says why the flight has no forecast. Null when it has one. */
function useMissingForecastNotice({ state, flight, timeZone }: WeatherCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const today = getLocalDate(useNow(), timeZone);
  const availableDate = getForecastAvailableDate(flight, timeZone);
  if (availableDate > today) {
    return (
      <Banner
        tone="neutral"
        icon={CalendarClock}
        title={t('weather.beyondForecast.title')}
        message={t('weather.beyondForecast.message', { date: formatter.formatDay(availableDate) })}
      />
    );
  }
  if (state.weather?.forecast) return null;
  return (
    <Banner
      tone="neutral"
      icon={CloudOff}
      title={t('weather.unavailable.title')}
      message={t(isOnline ? 'weather.unavailable.hint' : 'weather.unavailable.offlineHint')}
      action={{ label: t('common.retry'), onPress: state.refresh }}
    />
  );
}

/** The flight's verdict, then `children`, then the five-day forecast. */
export function WeatherCard({
  children,
  ...props
}: PropsWithChildren<WeatherCardProps>): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { timeZone } = props;
  const { weather, isLoading, refresh } = props.state;
  const flight = useStableFlight(props.flight);
  const snapshot = useMemo(() => createWeatherSnapshot(weather, flight), [weather, flight]);
  const missingForecastNotice = useMissingForecastNotice(props);
  if (isLoading) return <LoadingState label={t('weather.loading')} />;
  return (
    <Stack gap="md" testID="weather-card">
      <Card>
        <ConditionsSummary
          snapshot={snapshot}
          subtitle={t('weather.flightSpan', {
            time: formatSpan(formatter, flight, timeZone),
            height: formatter.formatHeight(flight.maxHeightM),
          })}
          timeZone={timeZone}
          missingForecastNotice={missingForecastNotice}
          onRefresh={missingForecastNotice ? undefined : refresh}
        />
      </Card>
      {children}
      {weather && <ForecastCard weather={weather} flight={flight} />}
      <WeatherSources updatedAt={snapshot.updatedAt} timeZone={timeZone} />
    </Stack>
  );
}
