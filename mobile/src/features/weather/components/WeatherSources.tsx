import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GuidanceNotice } from '../../../components/common';
import { Row, Stack, Text, Touchable } from '../../../components/ui';
import { useOpenUrl } from '../../../hooks';
import { useFormatter } from '../../../i18n';
import { formatDataTime } from '../measurements';

const SOURCES = [
  { name: 'forecast', url: 'https://open-meteo.com/' },
  { name: 'kp', url: 'https://www.swpc.noaa.gov/' },
] as const;

interface WeatherSourcesProps {
  updatedAt: string | null;
  timeZone: string;
}

/** The data's time, the linked credits and the guidance notice, which every weather view shows. */
export function WeatherSources({ updatedAt, timeZone }: WeatherSourcesProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const openUrl = useOpenUrl();
  return (
    <Stack>
      {updatedAt ? (
        <Text variant="caption" color="textSecondary">
          {t('weather.updated', { time: formatDataTime(formatter, updatedAt, timeZone) })}
        </Text>
      ) : null}
      <Row wrap gap="xs" justify="space-between">
        {SOURCES.map(({ name, url }) => (
          <Touchable key={name} role="link" onPress={() => openUrl(url)} style={styles.link}>
            <Text variant="caption" color="accent">
              {t(`weather.sources.${name}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <GuidanceNotice />
    </Stack>
  );
}

const styles = StyleSheet.create({ link: { flexShrink: 1 } });
