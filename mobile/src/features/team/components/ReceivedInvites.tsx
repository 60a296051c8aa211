import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { MS_PER_MINUTE } from '@vencejo/core';
import type { ReceivedInvite } from '@vencejo/core';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { answerInvite, fetchReceivedInvites } from '../../../api/team';
import { Banner, Button, Card, IconCircle, Row, Stack, Text } from '../../../components/ui';
import { requestConfirmation, showToast } from '../../../feedback';
import { useFormatter } from '../../../i18n';
import { useApi } from '../../../session';
import { TEAM_QUERY_KEY, useUser } from '../../../store';
import { useTeamRequest } from '../hooks/useTeamRequest';

function InviteCard({ invite }: { invite: ReceivedInvite }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { role } = useUser();
  const runRequest = useTeamRequest();
  const { id, teamName: team, ownerEmail, expiresAt, blocker } = invite;

  async function acceptInvite(): Promise<void> {
    const isConfirmed =
      role !== 'owner' ||
      (await requestConfirmation({
        title: t('team.received.closeOwnTitle'),
        message: t('team.received.closeOwnMessage', { team }),
        confirmLabel: t('team.received.accept'),
      }));
    if (!isConfirmed) return;
    await runRequest(api => answerInvite(api, id, 'accept'));
    showToast(t('team.received.joined', { team }));
  }

  async function declineInvite(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('team.received.declineTitle'),
      message: t('team.received.declineMessage', { team }),
      confirmLabel: t('team.received.decline'),
      isDestructive: true,
    });
    if (isConfirmed) await runRequest(api => answerInvite(api, id, 'decline'));
  }

  return (
    <Card>
      <Row gap="md">
        <IconCircle icon={Users} />
        <Stack fill>
          <Text variant="subheading" role="heading">
            {t('team.received.title', { team })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('team.received.details', {
              email: ownerEmail,
              date: formatter.formatDate(expiresAt),
            })}
          </Text>
        </Stack>
      </Row>
      {blocker ? (
        <Banner tone="neutral" message={t(`errors.${blocker}`)} />
      ) : (
        <Text>{t('team.received.terms')}</Text>
      )}
      <Row align="stretch">
        <Button
          compact
          fill
          variant="secondary"
          label={t('team.received.decline')}
          onPress={declineInvite}
        />
        {!blocker && (
          <Button compact fill label={t('team.received.accept')} onPress={acceptInvite} />
        )}
      </Row>
    </Card>
  );
}

/** A card for each open invitation to the user's address. */
export function ReceivedInvites(): ReactNode {
  const api = useApi();
  const { data: invites } = useQuery({
    queryKey: [TEAM_QUERY_KEY, 'receivedInvites'],
    queryFn: () => fetchReceivedInvites(api),
    enabled: useIsFocused(),
    refetchInterval: MS_PER_MINUTE,
  });
  return invites?.map(invite => <InviteCard key={invite.id} invite={invite} />);
}
