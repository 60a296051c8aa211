import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { ReactNode } from 'react';
import { useIsOnline, useRootNavigation } from '../../../hooks';
import { useActiveAccount } from '../../../session';
import { TEAM_QUERY_KEY, useTeam, useUser } from '../../../store';
import { useLimitGate } from '../../plans';
import { InviteSheet } from '../components/InviteSheet';
import { RenameSheet } from '../components/RenameSheet';
import { useUnflownTeamFlights } from '../hooks/useUnflownTeamFlights';
import { TeamView } from './TeamScreen.view';

function useRefreshOnFocus(): void {
  const { sync } = useActiveAccount();
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void sync.syncNow();
      void queryClient.invalidateQueries({ queryKey: [TEAM_QUERY_KEY] }, { cancelRefetch: false });
    }, [sync, queryClient]),
  );
}

export function TeamScreen(): ReactNode {
  const { navigate } = useRootNavigation();
  const user = useUser();
  const teamQuery = useTeam();
  const flights = useUnflownTeamFlights();
  const isOnline = useIsOnline();
  const { ensureAllowance } = useLimitGate();
  const [openSheet, setOpenSheet] = useState<'invite' | 'rename' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  useRefreshOnFocus();

  async function startInvite(): Promise<void> {
    if (await ensureAllowance('seats')) setOpenSheet('invite');
  }

  return (
    <>
      <TeamView
        user={user}
        teamQuery={teamQuery}
        pendingFlights={flights.filter(({ status }) => status === 'pending_approval')}
        isOnline={isOnline}
        onInvite={startInvite}
        onRename={() => setOpenSheet('rename')}
        onAddTask={() => navigate('TaskForm')}
        onReport={() => navigate('Reports', { kind: 'logbook' })}
        onRenew={() => navigate('Plans', { reason: 'seats', amount: 0 })}
      />
      {openSheet === 'invite' && <InviteSheet onClose={closeSheet} />}
      {openSheet === 'rename' && teamQuery.data && (
        <RenameSheet currentName={teamQuery.data.name} onClose={closeSheet} />
      )}
    </>
  );
}
