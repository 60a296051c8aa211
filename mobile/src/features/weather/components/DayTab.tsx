import { getSkyCondition, getWeatherLevel, MS_PER_MINUTE, weatherWarnings } from '@vencejo/core';
import type { Weather, WeatherDay, WeatherFlight, WeatherLevel } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FontScaleLimit, Icon, Text, Touchable } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import { colors, radii, spacing } from '../../../theme';
import { SKY_ICONS, WEATHER_APPEARANCES } from '../appearance';
import { formatMeasurementNumber } from '../measurements';
import { describeWeatherLevel } from '../warningText';

interface DayTabProps {
  weather: Weather;
  flight: WeatherFlight;
  day: WeatherDay;
  isToday: boolean;
  isFlightDay: boolean;
  isSelected: boolean;
  onPress(): void;
}

/** The worst level that the flight could meet between that day's sunrise and sunset. */
function getDaylightLevel({ weather, flight, day }: DayTabProps): WeatherLevel {
  if (!day.sunrise || !day.sunset) return 'unknown';
  const durationMin = (Date.parse(day.sunset) - Date.parse(day.sunrise)) / MS_PER_MINUTE;
  const warnings = weatherWarnings(weather, { ...flight, start: day.sunrise, durationMin });
  return getWeatherLevel(warnings, false);
}

export function DayTab(props: DayTabProps): ReactNode {
  const { day, isToday, isFlightDay, isSelected, onPress } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sky = getSkyCondition(day.weatherCode);
  const level = getDaylightLevel(props);
  const [maximum, minimum] = [day.maxTemperatureC, day.minTemperatureC].map(value =>
    value === null ? '–' : `${formatMeasurementNumber(formatter, { kind: 'temperature', value })}°`,
  );
  const labelParts = [
    formatter.formatDay(day.date),
    t(`weather.sky.${sky}`),
    `${maximum} / ${minimum}`,
    isFlightDay && t('weather.flightDay'),
    level !== 'clear' && describeWeatherLevel(level, t),
  ];
  return (
    <FontScaleLimit>
      <Touchable
        role="tab"
        aria-selected={isSelected}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={onPress}
        style={[styles.tab, isSelected && styles.selected]}
      >
        <Text variant="captionStrong" color={isSelected ? 'accent' : 'text'} align="center">
          {isToday ? t('weather.today') : formatter.formatInstant(day.date, 'ddd D')}
        </Text>
        <View style={styles.sky}>
          <Icon icon={SKY_ICONS.day[sky]} size={24} color="navy" />
          {level !== 'clear' && (
            <View style={styles.warningMark}>
              <Icon {...WEATHER_APPEARANCES[level]} size={14} />
            </View>
          )}
        </View>
        <Text variant="bodyStrong">{maximum}</Text>
        <Text variant="caption" color="textSecondary">
          {minimum}
        </Text>
        <View style={[styles.dot, isFlightDay && styles.flightDot]} />
      </Touchable>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
  sky: { marginVertical: 6 },
  warningMark: {
    position: 'absolute',
    top: -4,
    right: -9,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  dot: { width: 6, height: 6, marginTop: 2, borderRadius: radii.pill },
  flightDot: { backgroundColor: colors.accent },
});
