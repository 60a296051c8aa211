import { getMemberName, isTeamManager } from '@vencejo/core';
import type { TaskStatus, Team } from '@vencejo/core';
import ListTodo from 'lucide-react-native/icons/list-todo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ListCard, Section } from '../../../components/ui';
import { useUser } from '../../../store';
import { TaskRow } from './TaskRow';

export function TasksTab({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const isManager = isTeamManager(useUser());
  const memberNames = new Map(team.members.map(member => [member.id, getMemberName(member)]));

  function renderRows(status: TaskStatus): ReactNode[] {
    return team.tasks
      .filter(task => task.status === status)
      .map(task => (
        <TaskRow
          key={task.id}
          task={task}
          assigneeName={isManager ? memberNames.get(task.assigneeId) : undefined}
          canComplete={team.isActive}
          canDelete={team.isActive && isManager}
        />
      ));
  }

  const openRows = renderRows('open');
  const doneRows = renderRows('done');
  return (
    <>
      {openRows.length > 0 ? (
        <ListCard>{openRows}</ListCard>
      ) : (
        <EmptyState
          icon={ListTodo}
          title={t('team.tasks.emptyTitle')}
          hint={t(isManager ? 'team.tasks.emptyManagerHint' : 'team.tasks.emptyPilotHint')}
        />
      )}
      {doneRows.length > 0 && (
        <Section title={t('team.tasks.done')}>
          <ListCard>{doneRows}</ListCard>
        </Section>
      )}
    </>
  );
}
