import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../../../api/account';
import { requestConfirmation, showToast } from '../../../feedback';
import { useActiveAccount, useSessionManager } from '../../../session';
import { useUser } from '../../../store';

/** The function asks for confirmation, then deletes the account from the server and this phone. */
export function useAccountDeletion(): () => Promise<void> {
  const { t } = useTranslation();
  const account = useActiveAccount();
  const sessionManager = useSessionManager();
  const { email } = useUser();

  return async () => {
    const isConfirmed = await requestConfirmation({
      isDestructive: true,
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage', { email }),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await deleteAccount(account.api);
    await sessionManager.signOut(account, { discardLocalWork: true });
    showToast(t('settings.deletion.done'));
  };
}
