import {
  findCurrentConditions,
  findKpSlot,
  getSkyCondition,
  getWindLimitMs,
  isDaylightSpan,
} from '@vencejo/core';
import type { Weather, WeatherFlight } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import { colors, radii, spacing } from '../../../theme';
import { SKY_ICONS } from '../appearance';
import { createValueFormatter } from '../snapshotText';
import { ValueGrid } from './ValueGrid';

interface CurrentConditionsProps extends Pick<WeatherFlight, 'windLimitMs'> {
  weather: Weather;
  nowMs: number;
}

export function CurrentConditions({
  weather,
  windLimitMs,
  nowMs,
}: CurrentConditionsProps): ReactNode {
  const { t } = useTranslation();
  const formatValue = createValueFormatter(t, useFormatter());
  const current = weather.forecast && findCurrentConditions(weather.forecast, nowMs);
  const sky = getSkyCondition(current?.weatherCode ?? null);
  const start = new Date(nowMs).toISOString();
  const isDaylight = isDaylightSpan({ center: weather.center, start, durationMin: 0 });
  const wind = formatValue('wind', current?.windAt10mMs, getWindLimitMs(windLimitMs));
  const kp = formatValue('kp', findKpSlot(weather.kp?.slots ?? [], nowMs)?.kp);
  return (
    <Stack gap="md" style={styles.strip} testID="weather-current">
      <Row wrap justify="space-between">
        <Row gap="md" style={styles.sky}>
          <Icon icon={SKY_ICONS[isDaylight ? 'day' : 'night'][sky]} size={36} color="navy" />
          <Stack style={styles.sky}>
            <Text variant="caption" color="textSecondary">
              {t('weather.now')}
            </Text>
            <Text variant="subheading">{t(`weather.sky.${sky}`)}</Text>
          </Stack>
        </Row>
        {current && <Text variant="title">{formatValue('temperature', current.temperatureC)}</Text>}
      </Row>
      <ValueGrid
        items={[
          { label: t('weather.label.wind'), value: wind },
          { label: t('weather.label.gusts'), value: formatValue('gusts', current?.gustMs) },
          { label: t('weather.label.kp'), value: kp },
        ]}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  sky: { flexShrink: 1, maxWidth: '100%' },
  strip: { backgroundColor: colors.accentTint, borderRadius: radii.control, padding: spacing.md },
});
