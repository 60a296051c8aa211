import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { PropsWithChildren, ReactNode, RefObject } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import type { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import { FormScrollView, Stack } from '../ui';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Forms use `surface`; screens of cards use `page`. */
  background?: 'page' | 'surface';
  /** False for content that fills the screen and scrolls itself. It then gets no padding. */
  scrollable?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
}

/** Keeps content clear of the system bars and the keyboard. */
export function Screen({
  header,
  footer,
  background = 'page',
  scrollable = true,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bodyStyle = { backgroundColor: colors[background] };
  return (
    <Stack fill style={[styles.screen, { paddingBottom: isAboveTabBar ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.keyboardArea, { paddingTop: insets.top }]}
      >
        {header}
        {scrollable ? (
          <FormScrollView ref={scrollRef} style={bodyStyle} contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
        ) : (
          <Stack fill style={bodyStyle}>
            {children}
          </Stack>
        )}
        {footer && (
          <Stack gap="sm" style={styles.footer}>
            {footer}
          </Stack>
        )}
      </KeyboardAvoidingView>
    </Stack>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.surface },
  keyboardArea: { flex: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xl },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
