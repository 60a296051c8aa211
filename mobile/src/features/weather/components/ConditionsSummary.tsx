import { getWeatherLevel } from '@vencejo/core';
import type { WeatherSnapshot, WeatherWarningKind } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Divider, IconCircle, Row, Stack, Text } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import type { Tone } from '../../../theme';
import { WEATHER_APPEARANCES } from '../appearance';
import { formatDataTime } from '../measurements';
import { describeConditions } from '../snapshotText';
import { describeWeatherLevel } from '../warningText';
import { ValueGrid } from './ValueGrid';
import { WarningList } from './WarningList';

interface ConditionsSummaryProps {
  snapshot: WeatherSnapshot;
  subtitle: string;
  timeZone: string;
  /** Explains why there is no forecast. It replaces the values and the list of unknowns. */
  missingForecastNotice?: ReactNode;
  onRefresh?(): unknown;
}

function ConditionsGrid({ snapshot }: { snapshot: WeatherSnapshot }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const texts = describeConditions(snapshot, t, formatter);
  const height = formatter.formatHeight(snapshot.heightM);
  const findTone = (kind: WeatherWarningKind): Tone | undefined => {
    const warning = snapshot.warnings.find(item => item.kind === kind);
    return warning && WEATHER_APPEARANCES[warning.level].tone;
  };
  const cells = [
    ['wind', t('weather.label.windAloft', { height }), texts.wind],
    ['gusts', t('weather.label.gusts'), texts.gusts],
    ['precipitation', t('weather.label.rain'), texts.rain],
    ['temperature', t('weather.label.temperature'), texts.temperature],
    ['visibility', t('weather.label.visibility'), texts.visibility],
    ['kp', t('weather.label.kp'), texts.kp],
  ] as const;
  return (
    <ValueGrid
      items={cells.map(([kind, label, value]) => ({ label, value, tone: findTone(kind) }))}
    />
  );
}

/** The verdict, the warnings and the worst values in a flight's span. */
export function ConditionsSummary({
  snapshot,
  subtitle,
  timeZone,
  missingForecastNotice,
  onRefresh,
}: ConditionsSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { warnings, stale, updatedAt } = snapshot;
  const level = getWeatherLevel(warnings, stale);
  return (
    <>
      <Row gap="md">
        <IconCircle {...WEATHER_APPEARANCES[level]} />
        <Stack fill>
          <Text variant="subheading" testID="weather-verdict">
            {describeWeatherLevel(level, t)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Stack>
      </Row>
      {missingForecastNotice}
      {stale && updatedAt ? (
        <Banner
          tone="warning"
          title={t('common.stale')}
          message={t('weather.stale', { time: formatDataTime(formatter, updatedAt, timeZone) })}
          action={onRefresh && { label: t('common.retry'), onPress: onRefresh }}
        />
      ) : null}
      <WarningList
        warnings={warnings.filter(warning => !missingForecastNotice || warning.level !== 'unknown')}
        timeZone={timeZone}
      />
      {!missingForecastNotice && (
        <>
          <Divider />
          <ConditionsGrid snapshot={snapshot} />
        </>
      )}
    </>
  );
}
