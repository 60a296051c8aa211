import { isApplyingHit, isBlockingHit, OPEN_CATEGORY_MAX_HEIGHT_M } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, Row, Stack, Text, Touchable } from '../../../components/ui';
import { i18n, useFormatter } from '../../../i18n';
import type { Formatter } from '../../../i18n';
import { colors, radii, spacing, tones } from '../../../theme';
import type { AirspaceResult } from '../airspaceResult';
import { describeLayerGaps, describeVerdict, describeZoneName } from '../descriptions';
import { getVerdictAppearance } from '../verdictAppearance';
import { DataTimestamp } from './DataStatus';

const ICON_SIZE = 20;

interface VerdictBannerProps {
  result: AirspaceResult;
  /** Leads to the hit list. With it, the zone names are cut to two lines. */
  onPress?(): unknown;
  onAdoptHeight?(heightM: number): unknown;
}

/** The limits of the check, which are stated beside any verdict. */
function listCaveats(result: AirspaceResult, formatter: Formatter): string[] {
  const { covered, layers, lastResult, verdict, isLoading } = result;
  const caveats = covered ? [] : [i18n.t('airspace.outsideCoverage')];
  if (isLoading) return caveats;
  caveats.push(...describeLayerGaps(layers));
  if (lastResult && verdict === 'check_incomplete') {
    const date = formatter.formatDateTime(lastResult.checkedAt);
    caveats.push(
      i18n.t('airspace.lastResult', { date, verdict: describeVerdict(lastResult.verdict) }),
    );
  }
  return caveats;
}

function VerdictSummary({ result, onPress }: VerdictBannerProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { verdict, isLoading, isUncertain, isStale } = result;
  const { tone, icon } = getVerdictAppearance(verdict, isStale);
  const zoneNames = [...new Set(result.hits.filter(isApplyingHit).map(describeZoneName))];
  return (
    <View aria-live="polite" aria-busy={isLoading} style={styles.summary}>
      <Row>
        {isLoading ? (
          <ActivityIndicator aria-hidden size={ICON_SIZE} color={tones[tone].foreground} />
        ) : (
          <Icon icon={icon} size={ICON_SIZE} tone={tone} />
        )}
        <Text variant="subheading" tone={tone}>
          {isLoading && verdict === 'check_incomplete'
            ? t('airspace.checking')
            : describeVerdict(verdict, isUncertain)}
        </Text>
      </Row>
      {zoneNames.length > 0 && (
        <Text variant="caption" numberOfLines={onPress ? 2 : undefined}>
          {t('airspace.zoneNames', { count: zoneNames.length, names: zoneNames.join(' · ') })}
        </Text>
      )}
      {listCaveats(result, formatter).map(caveat => (
        <Text key={caveat} variant="caption">
          {caveat}
        </Text>
      ))}
      <DataTimestamp updatedAt={result.updatedAt} isStale={isStale} />
    </View>
  );
}

/** The height that needs no permission: a button when the flight is higher and can be changed. */
function FreeHeight({ result, onAdoptHeight }: VerdictBannerProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { freeHeightM } = result;
  const isTooHigh = result.hits.some(isBlockingHit);
  if (!freeHeightM || (!isTooHigh && freeHeightM === OPEN_CATEGORY_MAX_HEIGHT_M)) return null;

  const isAdoptable = isTooHigh && onAdoptHeight !== undefined;
  const color = isAdoptable ? 'textInverse' : 'text';
  const label = (
    <>
      <Text variant="caption" color={color} align="center">
        {t('airspace.stayUnder')}
      </Text>
      <Text variant="subheading" color={color} align="center">
        {formatter.formatHeight(freeHeightM)}
      </Text>
    </>
  );
  return isAdoptable ? (
    <Touchable onPress={() => onAdoptHeight(freeHeightM)} style={[styles.height, styles.adopt]}>
      {label}
    </Touchable>
  ) : (
    <View accessible style={styles.height}>
      {label}
    </View>
  );
}

export function VerdictBanner(props: VerdictBannerProps): ReactNode {
  const { result, onPress } = props;
  const { tone } = getVerdictAppearance(result.verdict, result.isStale);
  const summary = <VerdictSummary {...props} />;
  return (
    <Row
      testID="verdict-banner"
      style={[styles.banner, { backgroundColor: tones[tone].background }]}
    >
      <Stack fill>{onPress ? <Touchable onPress={onPress}>{summary}</Touchable> : summary}</Stack>
      <FreeHeight {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radii.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  summary: { gap: 2 },
  height: { maxWidth: '35%' },
  adopt: {
    backgroundColor: colors.accent,
    borderRadius: radii.control,
    paddingHorizontal: spacing.sm,
  },
});
