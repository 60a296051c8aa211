import { useEffect, useId, useLayoutEffect } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { answerConfirmation, useConfirmationStore } from '../../feedback/confirmation';
import type { Confirmation } from '../../feedback/confirmation';
import { colors, radii, spacing } from '../../theme';
import { TONE_ICONS } from './Banner';
import { Button } from './Button';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconCircle } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { useEntranceProgress } from './useEntranceProgress';

const ENTRANCE_SCALE = 0.92;

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  isDestructive,
}: Confirmation): ReactNode {
  const { t } = useTranslation();
  const tone = isDestructive ? 'danger' : 'accent';
  // On iOS, Paper's Surface would resolve a percentage against its own wrapper, not the window.
  const { width, height } = useWindowDimensions();
  const maxSize = { maxWidth: width * 0.9, maxHeight: height * 0.8 };
  const progress = useEntranceProgress();
  const entrance = useAnimatedStyle(
    () => ({ transform: [{ scale: interpolate(progress.get(), [0, 1], [ENTRANCE_SCALE, 1]) }] }),
    [progress],
  );
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      visible
      onDismiss={() => answerConfirmation(false)}
      overlayAccessibilityLabel={t('common.close')}
      contentContainerStyle={styles.frame}
    >
      <Animated.View
        role="alertdialog"
        aria-label={title}
        style={[styles.dialog, maxSize, entrance]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Stack gap="sm" align="center">
            <IconCircle icon={icon ?? TONE_ICONS[tone]} tone={tone} size={56} />
            <Text variant="heading" role="heading" align="center">
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          </Stack>
        </ScrollView>
        <Stack gap="sm" style={styles.actions}>
          <Button
            compact
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => answerConfirmation(true)}
          />
          <Button
            compact
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => answerConfirmation(false)}
          />
        </Stack>
      </Animated.View>
    </Modal>
  );
}

/**
 * Shows the dialogs that `requestConfirmation` queues. Each native window mounts one, which also
 * guards it against a double tap whenever a sheet or dialog opens or closes.
 */
export function DialogHost(): ReactNode {
  const hostId = useId();
  const isTopmost = useConfirmationStore(({ hostIds }) => hostIds.at(-1) === hostId);
  const confirmation = useConfirmationStore(({ queue }) => queue[0]);
  useLayoutEffect(() => {
    useConfirmationStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useConfirmationStore.setState(({ hostIds }) => ({
        hostIds: hostIds.filter(id => id !== hostId),
      }));
  }, [hostId]);
  return (
    isTopmost && (
      <>
        {confirmation && <ConfirmationDialog {...confirmation} />}
        <DoubleTapGuard key={confirmation?.title} />
      </>
    )
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
  dialog: { width: 320, borderRadius: radii.sheet, backgroundColor: colors.surface },
  content: { padding: spacing.xl, paddingBottom: spacing.sm },
  actions: { padding: spacing.xl, paddingTop: spacing.lg },
});
