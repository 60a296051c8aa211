import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, ListCard, Row, Stack, Text, Touchable } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import { layerColors, radii, spacing } from '../../../theme';
import { describeZoneName } from '../descriptions';
import type { ZoneSummary } from '../descriptions';
import { ZoneDetails } from './ZoneDetails';
import type { ZoneDetailsProps } from './ZoneDetails';

interface ZoneRowProps extends ZoneDetailsProps {
  pieceCount: number;
  isInitiallyOpen: boolean;
}

function ZoneRow({ zone, timeZone, pieceCount, isInitiallyOpen }: ZoneRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const subtitleParts = [
    t(`airspace.types.${zone.type}`),
    pieceCount > 1 && t('airspace.pieces', { pieceCount }),
    zone.applies === 'above' &&
      zone.floorHeightM &&
      t('airspace.startsAt', { height: formatter.formatHeight(zone.floorHeightM) }),
    zone.distanceM &&
      t('airspace.distance', { distance: formatter.formatDistance(zone.distanceM) }),
  ];
  return (
    <View testID="zone-row" style={isOpen && styles.open}>
      <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        <Row gap="md">
          <View style={[styles.swatch, { backgroundColor: layerColors[zone.layer] }]} />
          <Stack fill>
            <Text variant="bodyStrong">{describeZoneName(zone)}</Text>
            <Text variant="caption" color="textSecondary">
              {subtitleParts.filter(Boolean).join(' · ')}
            </Text>
          </Stack>
          <Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} />
        </Row>
      </Touchable>
      {isOpen && <ZoneDetails zone={zone} timeZone={timeZone} />}
    </View>
  );
}

/** Merges zones that would read the same, such as the pieces of one railway line. */
function groupPieces(
  zones: readonly ZoneSummary[],
): Map<string, Pick<ZoneRowProps, 'zone' | 'pieceCount'>> {
  const groups = new Map<string, Pick<ZoneRowProps, 'zone' | 'pieceCount'>>();
  for (const zone of zones) {
    const { type, identifier, name, lowerM, upperM, message, contacts, leadTimeHours } = zone;
    const key = JSON.stringify([
      type,
      identifier,
      name,
      lowerM,
      upperM,
      message,
      contacts,
      leadTimeHours,
    ]);
    const group = groups.get(key) ?? { zone, pieceCount: 0 };
    groups.set(key, { ...group, pieceCount: group.pieceCount + 1 });
  }
  return groups;
}

interface ZoneCardsProps extends Pick<ZoneRowProps, 'timeZone' | 'isInitiallyOpen'> {
  zones: readonly ZoneSummary[];
}

export function ZoneCards({ zones, ...rowProps }: ZoneCardsProps): ReactNode {
  return [...groupPieces(zones)].map(([key, group]) => (
    <ListCard key={key}>
      <ZoneRow {...group} {...rowProps} />
    </ListCard>
  ));
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
  open: { paddingBottom: spacing.lg },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radii.pill },
});
