import { canRemoveMember, isTeamManager } from '@vencejo/core';
import type { Team } from '@vencejo/core';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { removeMember } from '../../../api/team';
import { Button, ListCard, Section, Stack, Text } from '../../../components/ui';
import { requestConfirmation, showToast } from '../../../feedback';
import { useUser } from '../../../store';
import { useTeamRequest } from '../hooks/useTeamRequest';
import { InviteRow } from './InviteRow';
import { MemberRow } from './MemberRow';

export function MembersTab({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const runRequest = useTeamRequest();
  const { members, invites, isActive } = team;
  const usedSeatCount =
    members.length + invites.filter(({ status }) => status === 'pending').length;

  async function confirmAndLeave(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: LogOut,
      title: t('team.members.leaveTitle', { team: team.name }),
      message: t('team.members.leaveMessage'),
      confirmLabel: t('team.members.leave'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runRequest(api => removeMember(api, user.id));
    showToast(t('team.members.left'));
  }

  return (
    <>
      <Stack gap="sm">
        {isTeamManager(user) && isActive && (
          <Text color="textSecondary">
            {t('team.members.seats', { used: usedSeatCount, max: team.seatLimit })}
          </Text>
        )}
        <ListCard>
          {members.map(member => (
            <MemberRow key={member.id} member={member} isTeamActive={isActive} />
          ))}
        </ListCard>
      </Stack>
      {invites.length > 0 && (
        <Section title={t('team.invites.title')}>
          <ListCard>
            {invites.map(invite => (
              <InviteRow key={invite.id} invite={invite} isTeamActive={isActive} />
            ))}
          </ListCard>
        </Section>
      )}
      {canRemoveMember(user, user) && (
        <Button
          compact
          variant="dangerText"
          icon={LogOut}
          label={t('team.members.leave')}
          onPress={confirmAndLeave}
        />
      )}
    </>
  );
}
