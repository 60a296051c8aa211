import { findBetterTimes, getSpanBounds, weatherWarnings } from '@vencejo/core';
import type { BetterTime, BetterTimesQuery, Weather, WeatherFlight } from '@vencejo/core';
import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, DividedList, Row, Stack, Text, Touchable } from '../../../components/ui';
import { showToast } from '../../../feedback';
import { useNow } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import { colors, radii, spacing } from '../../../theme';
import { useStableFlight } from '../hooks/useStableFlight';
import { formatSpan } from '../measurements';
import { describeConditions } from '../snapshotText';
import { describeWeatherWarnings } from '../warningText';

interface BetterTimesProps extends Pick<BetterTimesQuery, 'hasNotamRestriction' | 'earliestStart'> {
  weather: Weather | null;
  flight: WeatherFlight;
  timeZone: string;
  /** Receives the window's start as an ISO 8601 instant. */
  onSelect(start: string): unknown;
}

interface WindowRowProps extends Pick<BetterTimesProps, 'flight' | 'timeZone' | 'onSelect'> {
  betterTime: BetterTime;
}

function WindowRow({ betterTime, flight, timeZone, onSelect }: WindowRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { start, conditions, isKpOutlook } = betterTime;
  const time = formatSpan(formatter, { ...flight, start }, timeZone);
  const summary = t('weather.betterTimes.conditions', describeConditions(conditions, t, formatter));
  const notes = [
    ...describeWeatherWarnings(conditions.warnings, t, formatter, timeZone).map(line => line.text),
    ...(isKpOutlook ? [t('weather.betterTimes.kpOutlook')] : []),
    ...(conditions.stale ? [t('weather.betterTimes.stale')] : []),
  ];

  async function selectWindow(): Promise<void> {
    await onSelect(start);
    showToast(t('weather.betterTimes.moved', { time }));
  }

  return (
    <Touchable
      aria-label={t('weather.betterTimes.moveTo', {
        time,
        details: [summary, ...notes].join('. '),
      })}
      onPress={selectWindow}
    >
      <Row gap="md" style={styles.row}>
        <Stack fill style={styles.labels}>
          <Text variant="bodyStrong">{time}</Text>
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
          {notes.map(note => (
            <Text key={note} variant="caption" tone="warning">
              {note}
            </Text>
          ))}
        </Stack>
        <Stack style={styles.action}>
          <Text variant="bodyStrong" color="accent">
            {t('weather.betterTimes.move')}
          </Text>
        </Stack>
      </Row>
    </Touchable>
  );
}

/** Offers other times when the planned one has a weather warning or a NOTAM restriction. */
export function BetterTimes(props: BetterTimesProps): ReactNode {
  const { weather, hasNotamRestriction, earliestStart, timeZone, onSelect } = props;
  const { t } = useTranslation();
  const nowMs = useNow();
  const flight = useStableFlight(props.flight);
  const result = useMemo(() => {
    const { startMs, endMs } = getSpanBounds(flight);
    const hasWarning = weatherWarnings(weather, flight).some(({ level }) => level !== 'unknown');
    if (!hasWarning && !hasNotamRestriction?.(startMs, endMs)) return null;
    const now = new Date(nowMs).toISOString();
    return findBetterTimes(weather, { ...flight, now, earliestStart, hasNotamRestriction });
  }, [weather, flight, nowMs, earliestStart, hasNotamRestriction]);
  if (!result) return null;

  const { windows, emptyReason } = result;
  return (
    <Card testID="better-times" style={emptyReason ? styles.emptyCard : styles.listCard}>
      <Text variant="subheading" role="heading">
        {t('weather.betterTimes.title')}
      </Text>
      <Text variant={emptyReason ? 'body' : 'caption'} color="textSecondary">
        {t(emptyReason ? `weather.betterTimes.empty.${emptyReason}` : 'weather.betterTimes.hint')}
      </Text>
      <DividedList>
        {windows.map(betterTime => (
          <WindowRow
            key={betterTime.start}
            betterTime={betterTime}
            flight={flight}
            timeZone={timeZone}
            onSelect={onSelect}
          />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  emptyCard: { gap: spacing.xs },
  listCard: { gap: spacing.xs, paddingBottom: spacing.xs },
  row: { paddingVertical: spacing.md },
  labels: { gap: 2 },
  action: {
    backgroundColor: colors.accentTintStrong,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
});
