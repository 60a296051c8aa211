import { ELEVATION_ERROR_M } from '@vencejo/core';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Icon, Row, Stack, Text, Touchable } from '../../../components/ui';
import { i18n, useFormatter } from '../../../i18n';
import type { Formatter } from '../../../i18n';
import { colors, radii, spacing } from '../../../theme';
import {
  describeLeadTime,
  describeValidity,
  describeZoneAction,
  describeZoneLimits,
} from '../descriptions';
import type { ZoneSummary } from '../descriptions';
import { ZoneContacts } from './ZoneContacts';

const PREVIEW_LINE_COUNT = 3;
const MAX_UNCLAMPED_TEXT_LENGTH = 160;

export interface ZoneDetailsProps {
  zone: ZoneSummary;
  timeZone: string;
}

function describeFloorOverGround(zone: ZoneSummary, formatter: Formatter): string | null {
  const { lowerM, lowerReference = 'ground', floorHeightM = null, isReferenceEstimated } = zone;
  if (!lowerM || lowerReference === 'ground' || floorHeightM === null) return null;
  const floor =
    floorHeightM > 0
      ? i18n.t('airspace.floorOverGround', {
          height: formatter.formatHeight(floorHeightM),
          error: formatter.formatHeight(ELEVATION_ERROR_M),
        })
      : i18n.t('airspace.floorAtGround');
  return isReferenceEstimated ? `${floor} ${i18n.t('airspace.referenceEstimated')}` : floor;
}

type Fact = [icon: LucideIcon, text: string | null | undefined];

function listFacts({ zone, timeZone }: ZoneDetailsProps, formatter: Formatter): Fact[] {
  const { schedule, uncertainties = [] } = zone;
  const notams = zone.activatedBy?.join(', ');
  const facts: Fact[] = [
    [MoveVertical, describeZoneLimits(zone, formatter)],
    [ArrowUpToLine, describeFloorOverGround(zone, formatter)],
    ...uncertainties.map((reason): Fact => [
      CircleQuestionMark,
      i18n.t(`airspace.uncertainties.${reason}`),
    ]),
    [Calendar, describeValidity(zone, formatter, timeZone)],
    [Clock, schedule && i18n.t('airspace.schedule', { schedule })],
    [Megaphone, notams && i18n.t('airspace.activatedBy', { notams })],
    [Hourglass, describeLeadTime(zone)],
  ];
  return facts.filter(([, text]) => text);
}

function OfficialText({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = message.length > MAX_UNCLAMPED_TEXT_LENGTH;
  return (
    <Stack style={[styles.officialText, isLong && styles.withToggle]}>
      <Text variant="captionStrong" color="textSecondary">
        {t('airspace.officialText')}
      </Text>
      {/* Android ignores numberOfLines on selectable text. */}
      {isLong && !isExpanded ? (
        <Text numberOfLines={PREVIEW_LINE_COUNT}>{message.replace(/\s+/g, ' ')}</Text>
      ) : (
        <Text selectable>{message}</Text>
      )}
      {isLong && (
        <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
          <Text variant="bodyStrong" color="accent">
            {t(isExpanded ? 'airspace.showLess' : 'airspace.showMore')}
          </Text>
        </Touchable>
      )}
    </Stack>
  );
}

export function ZoneDetails(props: ZoneDetailsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { zone } = props;
  return (
    <Stack gap="sm">
      <Text>{describeZoneAction(zone)}</Text>
      {listFacts(props, formatter).map(([icon, text]) => (
        <Row key={text} align="flex-start">
          <Icon icon={icon} size={16} />
          <Text variant="caption" color="textSecondary">
            {text}
          </Text>
        </Row>
      ))}
      {zone.isUpperLimitBelowFlight && (
        <Banner tone="warning" message={t('airspace.upperLimitWarning')} />
      )}
      <ZoneContacts contacts={zone.contacts} />
      {zone.message ? <OfficialText message={zone.message} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  officialText: { backgroundColor: colors.page, borderRadius: radii.control, padding: spacing.md },
  withToggle: { paddingBottom: 0 },
});
