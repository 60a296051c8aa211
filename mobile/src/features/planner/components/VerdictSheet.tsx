import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GuidanceNotice } from '../../../components/common';
import { useHardwareBack } from '../../../hooks';
import { colors, radii, sizes, spacing } from '../../../theme';
import { floatingStyles } from './floatingStyles';

const HANDLE_HEIGHT = 16;
/** Leaves a strip of scrim above the expanded sheet, which collapses it when pressed. */
const TOP_CLEARANCE = sizes.touchTarget + 2 * spacing.sm;

interface VerdictSheetProps {
  collapsedHeight: number;
  /** Reports the height that fits the summary, which grows with its text. */
  onCollapsedHeightChange(height: number): void;
  /** `expandSheet` is absent while the sheet is expanded. */
  renderSummary(expandSheet?: () => void): ReactNode;
  details: ReactNode;
}

function SheetHandle(): ReactNode {
  return (
    <View testID="sheet-handle" style={styles.handle}>
      <View style={styles.grabber} />
    </View>
  );
}

/** The draggable sheet: a summary when collapsed, with the details below it when expanded. */
export function VerdictSheet({
  collapsedHeight,
  onCollapsedHeightChange,
  renderSummary,
  details,
}: VerdictSheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);
  const expandSheet = (): void => sheetRef.current?.expand();
  const collapseSheet = (): void => sheetRef.current?.collapse();
  useHardwareBack(isExpanded ? collapseSheet : undefined);

  useEffect(() => {
    // A sheet that collapses while scrolled would hide the summary.
    if (!isExpanded) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isExpanded]);

  function handleSummaryLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (!isExpanded) onCollapsedHeightChange(HANDLE_HEIGHT + nativeEvent.layout.height);
  }

  return (
    <>
      {isExpanded && (
        <Pressable
          role="button"
          aria-label={t('planner.showMap')}
          onPress={collapseSheet}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
      )}
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animateOnMount={false}
        enableDynamicSizing={false}
        snapPoints={snapPoints}
        topInset={insets.top + TOP_CLEARANCE}
        handleComponent={SheetHandle}
        backgroundComponent={null}
        style={[floatingStyles.surface, styles.sheet]}
        onAnimate={(_fromIndex, toIndex) => setIsExpanded(toIndex > 0)}
        onChange={index => setIsExpanded(index > 0)}
      >
        <BottomSheetScrollView ref={scrollRef}>
          <View onLayout={handleSummaryLayout} style={styles.summary}>
            {renderSummary(isExpanded ? undefined : expandSheet)}
            {/* The details end with their own notice. */}
            {!isExpanded && <GuidanceNotice compact />}
          </View>
          <View aria-hidden={!isExpanded} style={styles.details}>
            {details}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  grabber: { width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  summary: { paddingBottom: spacing.sm, gap: spacing.sm, paddingHorizontal: spacing.md },
  details: { padding: spacing.md, paddingTop: spacing.xs },
});
