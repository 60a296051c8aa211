import { getFlightStart } from '@vencejo/core';
import type { Flight } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SkyHero } from '../../../components/common';
import { Text } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import { radii, spacing } from '../../../theme';

function formatElapsed(elapsedMs: number): string {
  const seconds = Math.max(0, Math.floor(elapsedMs / 1000));
  return [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60, seconds % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

export function FlightTimer({ flight }: { flight: Flight }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const nowMs = useNow(1000);
  const endMs = flight.actualEnd ? Date.parse(flight.actualEnd) : nowMs;
  return (
    <SkyHero style={styles.hero}>
      <Text variant="captionStrong" color="textInverse">
        {t('flights.log.elapsed')}
      </Text>
      <Text
        variant="display"
        color="textInverse"
        role="timer"
        allowFontScaling={false}
        style={styles.digits}
      >
        {formatElapsed(endMs - Date.parse(getFlightStart(flight)))}
      </Text>
      <Text variant="subheading" color="textInverse">
        {flight.title}
      </Text>
      <Text variant="caption" color="textInverse">
        {t('flights.log.limits', {
          duration: formatter.formatDuration(flight.durationMin),
          height: formatter.formatHeight(flight.maxHeightM),
        })}
      </Text>
    </SkyHero>
  );
}

const styles = StyleSheet.create({
  hero: { padding: spacing.lg, borderRadius: radii.leadCard },
  digits: {
    fontSize: 40,
    lineHeight: 48,
    marginBottom: spacing.xxl,
    fontVariant: ['tabular-nums'],
  },
});
