import type { TeamInvite } from '@vencejo/core';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { revokeInvite, sendInvite } from '../../../api/team';
import { DividedList, ListRow, Sheet } from '../../../components/ui';
import { showToast } from '../../../feedback';
import { useFormatter } from '../../../i18n';
import { useLimitGate } from '../../plans';
import { useTeamRequest } from '../hooks/useTeamRequest';

export function InviteRow({
  invite,
  isTeamActive,
}: {
  invite: TeamInvite;
  isTeamActive: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const runRequest = useTeamRequest();
  const { runWithinLimit } = useLimitGate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isPending = invite.status === 'pending';

  async function resendInvite(): Promise<void> {
    setIsSheetOpen(false);
    await runWithinLimit(async () => {
      await runRequest(api => sendInvite(api, invite.email));
      showToast(t('team.invites.sent'));
    });
  }

  function withdrawInvite(): Promise<void> {
    setIsSheetOpen(false);
    return runRequest(api => revokeInvite(api, invite.id));
  }

  return (
    <>
      <ListRow
        icon={isPending ? Mail : MailX}
        tone={isPending ? 'accent' : 'neutral'}
        title={invite.email}
        subtitle={t(`team.invites.status.${invite.status}`, {
          date: formatter.formatDate(invite.expiresAt),
        })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={invite.email} onClose={() => setIsSheetOpen(false)}>
          <DividedList>
            {isTeamActive && (
              <ListRow icon={Send} title={t('team.invites.resend')} onPress={resendInvite} />
            )}
            <ListRow
              icon={MailX}
              tone="danger"
              title={t(isPending ? 'team.invites.revoke' : 'team.invites.dismiss')}
              onPress={withdrawInvite}
            />
          </DividedList>
        </Sheet>
      )}
    </>
  );
}
