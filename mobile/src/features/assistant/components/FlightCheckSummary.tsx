import type { FlightCheck } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Icon, Row, Stack, Text } from '../../../components/ui';
import { appendTimeZone, useFormatter } from '../../../i18n';
import { buildFlightCheckRows } from '../flightCheckRows';
import type { FlightCheckRow } from '../flightCheckRows';

function TopicRow({ topic, appearance, status, lines }: FlightCheckRow): ReactNode {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      <Icon {...appearance} />
      <Stack fill gap="xs">
        <Text variant="bodyStrong">
          {t(`briefing.topics.${topic}`)}
          {status !== null && (
            <Text variant="bodyStrong" tone={appearance.tone}>{` · ${status}`}</Text>
          )}
        </Text>
        {lines.map((line, index) => (
          <Text key={index}>{line}</Text>
        ))}
      </Stack>
    </Row>
  );
}

export function FlightCheckSummary({
  check,
  checkedAt,
}: {
  check: FlightCheck;
  checkedAt: string;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { title, start, timeZone, maxHeightM, basis } = check;
  const basisText = t(`assistant.check.bases.${basis}`, {
    date: formatter.formatDateTime(checkedAt),
  });
  return (
    <Stack gap="md" testID="flight-check">
      <Stack gap="xs">
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('weather.flightSpan', {
            time: appendTimeZone(formatter.formatDateTime(start, timeZone), start, timeZone),
            height: formatter.formatHeight(maxHeightM),
          })}
        </Text>
      </Stack>
      {basis !== 'current' && (
        <Banner tone={basis === 'elapsed' ? 'warning' : 'neutral'} message={basisText} />
      )}
      {buildFlightCheckRows(check, formatter).map(row => (
        <TopicRow key={row.topic} {...row} />
      ))}
      {basis === 'current' && (
        <Text variant="caption" color="textSecondary">
          {basisText}
        </Text>
      )}
    </Stack>
  );
}
