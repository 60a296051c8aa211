import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileUp from 'lucide-react-native/icons/file-up';
import Layers from 'lucide-react-native/icons/layers';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, IconButton, Row, Text, Touchable } from '../../../components/ui';
import { radii, spacing } from '../../../theme';
import { floatingStyles } from './floatingStyles';

interface MapTopBarProps {
  placeName: string | undefined;
  showsShortcuts: boolean;
  onBack(): void;
  onSearch(): void;
  onOpenLayers(): void;
  onOpenNotamPortal(): unknown;
  onImport(): unknown;
  /** Absent when there is no flight to plan again. */
  onPlanAgain?(): void;
}

function Shortcut({
  icon,
  label,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  onPress(): unknown;
}): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Row gap="xs" style={[floatingStyles.surface, styles.shortcut]}>
        <Icon icon={icon} size={14} color="text" />
        <Text variant="captionStrong">{label}</Text>
      </Row>
    </Touchable>
  );
}

export function MapTopBar({
  placeName,
  showsShortcuts,
  onBack,
  onSearch,
  onOpenLayers,
  onOpenNotamPortal,
  onImport,
  onPlanAgain,
}: MapTopBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row style={[floatingStyles.passThrough, !showsShortcuts && styles.lastRow]}>
        <IconButton floating icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
        <Touchable
          aria-label={t('planner.search.title')}
          onPress={onSearch}
          style={[floatingStyles.surface, styles.search]}
        >
          <Row>
            <Icon icon={Search} size={18} />
            <Text
              variant={placeName ? 'bodyStrong' : 'body'}
              color={placeName ? 'text' : 'textSecondary'}
              numberOfLines={1}
            >
              {placeName || t('planner.search.title')}
            </Text>
          </Row>
        </Touchable>
        <IconButton
          floating
          icon={Layers}
          label={t('planner.layers.title')}
          onPress={onOpenLayers}
        />
      </Row>
      {showsShortcuts && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.shortcutStrip}
          contentContainerStyle={styles.shortcuts}
        >
          <Shortcut
            icon={ExternalLink}
            label={t('planner.notamPortal')}
            onPress={onOpenNotamPortal}
          />
          <Shortcut icon={FileUp} label={t('planner.import.action')} onPress={onImport} />
          {onPlanAgain && (
            <Shortcut icon={Repeat} label={t('planner.planAgain.action')} onPress={onPlanAgain} />
          )}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1, borderRadius: radii.pill, paddingHorizontal: spacing.lg },
  lastRow: { marginBottom: spacing.sm },
  // The negative margin lets large text scroll to the edges of the screen.
  shortcutStrip: { flexGrow: 0, marginHorizontal: -spacing.md },
  shortcuts: { gap: spacing.sm, paddingHorizontal: spacing.md },
  shortcut: { borderRadius: radii.pill, paddingHorizontal: 10, paddingVertical: spacing.sm },
});
