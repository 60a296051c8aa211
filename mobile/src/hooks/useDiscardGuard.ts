import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '../feedback';

/** Asks before any navigation removes a screen with unsaved input. Call `releaseGuard` after saving. */
export function useDiscardGuard(hasUnsavedInput: boolean): { releaseGuard(): void } {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const shouldLeave =
      isReleased.current ||
      (await requestConfirmation({
        title: t('common.unsaved.title'),
        message: t('common.unsaved.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.unsaved.keepEditing'),
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return {
    releaseGuard() {
      isReleased.current = true;
    },
  };
}
