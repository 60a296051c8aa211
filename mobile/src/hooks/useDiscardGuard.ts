import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { requestConfirmation } from '../feedback';
import { i18n } from '../i18n';

export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('common.unsaved.title'),
    message: i18n.t('common.unsaved.message'),
    confirmLabel: i18n.t('common.discard'),
    cancelLabel: i18n.t('common.unsaved.keepEditing'),
    isDestructive: true,
  });
}

/** Asks before any navigation removes a screen with unsaved input. Call `releaseGuard` after saving. */
export function useDiscardGuard(hasUnsavedInput: boolean): { releaseGuard(): void } {
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isReleased.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    releaseGuard() {
      isReleased.current = true;
    },
  };
}
