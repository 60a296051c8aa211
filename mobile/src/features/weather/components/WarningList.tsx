import type { WeatherWarning } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Icon, Row, SplitRow, Stack, Text } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import { WARNING_ICONS, WEATHER_APPEARANCES } from '../appearance';
import { describeWeatherWarnings } from '../warningText';

interface WarningListProps {
  warnings: WeatherWarning[];
  timeZone: string;
}

export function WarningList({ warnings, timeZone }: WarningListProps): ReactNode {
  const { t } = useTranslation();
  const lines = describeWeatherWarnings(warnings, t, useFormatter(), timeZone);
  if (lines.length === 0) return null;
  return (
    <Stack role="list" gap="md">
      {lines.map(({ kind, level, title, detail }) => (
        <Row key={kind} role="listitem" accessible gap="md" testID={`weather-warning-${kind}`}>
          <Icon icon={WARNING_ICONS[kind]} tone={WEATHER_APPEARANCES[level].tone} />
          <SplitRow
            fill
            trailing={
              <Badge label={t(`weather.level.${level}`)} tone={WEATHER_APPEARANCES[level].tone} />
            }
          >
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          </SplitRow>
        </Row>
      ))}
    </Stack>
  );
}
