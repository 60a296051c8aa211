import { getMemberName } from '@vencejo/core';
import type { TeamMember } from '@vencejo/core';
import Activity from 'lucide-react-native/icons/activity';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListCard, SelectField } from '../../../components/ui';
import { useTeamActivity } from '../../../store';
import { ActivityRow } from './ActivityRow';
import { QueryPlaceholder } from './QueryStates';

function ActivityFeed({ actorId }: { actorId: string | null }): ReactNode {
  const { t } = useTranslation();
  const query = useTeamActivity(actorId);
  const events = query.data?.pages.flatMap(page => page.events);
  if (!events) return <QueryPlaceholder query={query} />;
  if (events.length === 0) {
    return (
      <EmptyState
        icon={Activity}
        title={t('team.activity.emptyTitle')}
        hint={t('team.activity.emptyHint')}
      />
    );
  }
  return (
    <>
      <ListCard>
        {events.map(event => (
          <ActivityRow key={event.id} event={event} />
        ))}
      </ListCard>
      {query.hasNextPage && (
        <Button
          compact
          variant="secondary"
          label={t('team.activity.loadMore')}
          onPress={() => query.fetchNextPage({ throwOnError: true })}
        />
      )}
    </>
  );
}

export function ActivityTab({ members }: { members: TeamMember[] }): ReactNode {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const actorId = members.some(({ id }) => id === selectedId) ? selectedId : null;
  return (
    <>
      <SelectField
        label={t('team.activity.member')}
        options={[
          { value: null, label: t('team.activity.everyone') },
          ...members.map(member => ({ value: member.id, label: getMemberName(member) })),
        ]}
        value={actorId}
        onChange={setSelectedId}
      />
      <ActivityFeed actorId={actorId} />
    </>
  );
}
