import { canChangeMemberRole, canRemoveMember, getMemberName } from '@vencejo/core';
import type { TeamMember } from '@vencejo/core';
import Shield from 'lucide-react-native/icons/shield';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from 'react-native-paper';
import { changeMemberRole, removeMember } from '../../../api/team';
import { Badge, DividedList, ListRow, Sheet } from '../../../components/ui';
import { requestConfirmation, showToast } from '../../../feedback';
import { useUser } from '../../../store';
import { colors, fonts } from '../../../theme';
import { useTeamRequest } from '../hooks/useTeamRequest';

export function MemberRow({
  member,
  isTeamActive,
}: {
  member: TeamMember;
  isTeamActive: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const runRequest = useTeamRequest();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = getMemberName(member);
  const [initial = ''] = name.toUpperCase();
  const isSelf = member.id === user.id;
  const isPilot = member.role === 'pilot';

  async function toggleRole(): Promise<void> {
    setIsSheetOpen(false);
    await runRequest(api => changeMemberRole(api, member.id, isPilot ? 'admin' : 'pilot'));
    showToast(t('team.members.roleChanged'));
  }

  async function confirmAndRemove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('team.members.removeTitle', { name }),
      message: t('team.members.removeMessage'),
      confirmLabel: t('team.members.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsSheetOpen(false);
    await runRequest(api => removeMember(api, member.id));
    showToast(t('team.members.removed', { name }));
  }

  return (
    <>
      <ListRow
        title={isSelf ? t('team.members.you', { name }) : name}
        subtitle={member.email}
        leading={
          <Avatar.Text
            aria-hidden
            size={36}
            label={initial}
            color={colors.accent}
            style={styles.avatar}
            labelStyle={styles.initial}
            maxFontSizeMultiplier={1}
          />
        }
        badge={
          <Badge label={t(`team.roles.${member.role}`)} tone={isPilot ? 'neutral' : 'accent'} />
        }
        onPress={!isSelf && canRemoveMember(user, member) ? () => setIsSheetOpen(true) : undefined}
      />
      {isSheetOpen && (
        <Sheet title={name} onClose={() => setIsSheetOpen(false)}>
          <DividedList>
            {isTeamActive && canChangeMemberRole(user, member) && (
              <ListRow
                icon={isPilot ? Shield : ShieldOff}
                title={t(isPilot ? 'team.members.makeAdmin' : 'team.members.makePilot')}
                subtitle={t(isPilot ? 'team.members.makeAdminHint' : 'team.members.makePilotHint')}
                onPress={toggleRole}
              />
            )}
            <ListRow
              icon={UserRoundMinus}
              tone="danger"
              title={t('team.members.remove')}
              onPress={confirmAndRemove}
            />
          </DividedList>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  avatar: { backgroundColor: colors.accentTint },
  initial: { fontFamily: fonts.semibold, fontSize: 15 },
});
