import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { answerConfirmation, useConfirmationStore } from '../../feedback/confirmation';
import { colors, radii, spacing } from '../../theme';
import { DialogHost } from './DialogHost';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useEntranceProgress } from './useEntranceProgress';

const ENTRANCE_OFFSET = 80;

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
  const progress = useEntranceProgress();
  const entrance = useAnimatedStyle(
    () => ({ transform: [{ translateY: (1 - progress.get()) * ENTRANCE_OFFSET }] }),
    [progress],
  );

  // Android sends Back to the modal window instead of the dialog's BackHandler.
  function handleBack(): void {
    if (useConfirmationStore.getState().queue.length > 0) answerConfirmation(false);
    else onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={handleBack}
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
          <Row justify="space-between" align="flex-start" style={styles.header}>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          {scrollable ? (
            <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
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
  // Centres the first line on the close button.
  title: { paddingVertical: 11 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { padding: spacing.lg, borderTopWidth: 1, borderColor: colors.divider },
});
