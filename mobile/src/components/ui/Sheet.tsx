import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../theme';
import { DialogHost } from './DialogHost';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

const ENTRANCE_OFFSET = 80;
const ENTRANCE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  /** False gives the sheet its full height, for content that scrolls itself. */
  scrollable?: boolean;
}

/** A modal bottom sheet. It is open while it is mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  scrollable = true,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRANCE_OFFSET);
  const entrance = useAnimatedStyle(
    () => ({ transform: [{ translateY: offset.get() }] }),
    [offset],
  );
  useEffect(() => offset.set(withTiming(0, ENTRANCE_TIMING)), [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          style={[
            styles.sheet,
            !scrollable && styles.fullHeight,
            { paddingBottom: insets.bottom },
            entrance,
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          {scrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <DialogHost />
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '85%',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  fullHeight: { height: '85%' },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingTop: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { padding: spacing.lg, borderTopWidth: 1, borderColor: colors.divider },
});
