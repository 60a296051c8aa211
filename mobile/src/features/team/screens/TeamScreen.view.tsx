import type { UseQueryResult } from '@tanstack/react-query';
import { canRenameTeam, isTeamManager } from '@vencejo/core';
import type { Flight, Team, User } from '@vencejo/core';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Screen, TabHeader } from '../../../components/common';
import { Banner, Button, IconButton, TabStrip } from '../../../components/ui';
import { ActivityTab } from '../components/ActivityTab';
import { ApprovalsTab } from '../components/ApprovalsTab';
import { MembersTab } from '../components/MembersTab';
import { LastCopyBanner, QueryPlaceholder } from '../components/QueryStates';
import { TasksTab } from '../components/TasksTab';

const MANAGER_TABS = ['approvals', 'tasks', 'members', 'activity'] as const;
const PILOT_TABS = ['tasks', 'members'] as const;
type TeamTab = (typeof MANAGER_TABS)[number];

interface TeamViewProps {
  user: User;
  teamQuery: UseQueryResult<Team>;
  pendingFlights: Flight[];
  isOnline: boolean;
  onInvite(): Promise<void>;
  onRename(): void;
  onAddTask(): void;
  onReport(): void;
  onRenew(): void;
}

function LapseBanner({ user, onRenew }: Pick<TeamViewProps, 'user' | 'onRenew'>): ReactNode {
  const { t } = useTranslation();
  const isOwner = user.role === 'owner';
  return (
    <Banner
      tone="warning"
      title={t('team.lapsed.title')}
      message={t(isOwner ? 'team.lapsed.owner' : 'team.lapsed.member')}
      action={isOwner ? { label: t('plans.seePlans'), onPress: onRenew } : undefined}
    />
  );
}

export function TeamView({
  user,
  teamQuery,
  pendingFlights,
  isOnline,
  ...actions
}: TeamViewProps): ReactNode {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<TeamTab>();
  const scrollRef = useRef<ScrollView>(null);
  const team = teamQuery.data;
  const isManager = isTeamManager(user);
  const tabs = isManager ? MANAGER_TABS : PILOT_TABS;
  const defaultTab = team?.members.length === 1 ? 'members' : tabs[0];
  const tab = tabs.find(candidate => candidate === selectedTab) ?? defaultTab;

  function selectTab(value: TeamTab): void {
    setSelectedTab(value);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function getTabLabel(value: TeamTab): string {
    const label = t(`team.tabs.${value}`);
    return value === 'approvals' && pendingFlights.length > 0
      ? `${label} (${pendingFlights.length})`
      : label;
  }

  const header = (
    <>
      <TabHeader
        title={team?.name ?? t('team.title')}
        actions={
          <>
            {team?.isActive && canRenameTeam(user) && (
              <IconButton
                icon={Pencil}
                label={t('team.rename.title')}
                disabled={!isOnline}
                onPress={actions.onRename}
              />
            )}
            {isManager && (
              <IconButton icon={FileText} label={t('team.report')} onPress={actions.onReport} />
            )}
          </>
        }
      />
      <TabStrip
        options={tabs.map(value => ({ value, label: getTabLabel(value) }))}
        value={tab}
        onChange={selectTab}
      />
    </>
  );
  const mainAction = {
    approvals: null,
    tasks: { icon: Plus, label: t('team.tasks.add'), onPress: actions.onAddTask },
    members: { icon: UserRoundPlus, label: t('team.invites.add'), onPress: actions.onInvite },
    activity: null,
  }[tab];

  return (
    <Screen
      scrollRef={scrollRef}
      header={header}
      footer={
        isManager && team?.isActive && mainAction && <Button {...mainAction} disabled={!isOnline} />
      }
    >
      {team ? (
        <>
          {(teamQuery.isError || !isOnline) && (
            <LastCopyBanner updatedAtMs={teamQuery.dataUpdatedAt} />
          )}
          {!team.isActive && <LapseBanner user={user} onRenew={actions.onRenew} />}
          {tab === 'approvals' && <ApprovalsTab flights={pendingFlights} />}
          {tab === 'tasks' && <TasksTab team={team} />}
          {tab === 'members' && <MembersTab team={team} />}
          {tab === 'activity' && <ActivityTab members={team.members} />}
        </>
      ) : (
        <QueryPlaceholder query={teamQuery} />
      )}
    </Screen>
  );
}
