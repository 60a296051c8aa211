import type { TeamTask } from '@vencejo/core';
import Check from 'lucide-react-native/icons/check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteTask, setTaskStatus } from '../../../api/team';
import { CheckRow, Icon, IconButton, ListRow, Row, Stack } from '../../../components/ui';
import { requestConfirmation } from '../../../feedback';
import { useTeamRequest } from '../hooks/useTeamRequest';
import { TaskDetails } from './TaskDetails';

interface TaskRowProps {
  task: TeamTask;
  assigneeName?: string;
  canComplete: boolean;
  canDelete: boolean;
}

export function TaskRow({ task, assigneeName, canComplete, canDelete }: TaskRowProps): ReactNode {
  const { t } = useTranslation();
  const runRequest = useTeamRequest();
  const [pendingValue, setPendingValue] = useState<boolean | null>(null);
  const { id, title, status } = task;

  async function saveStatus(isDone: boolean): Promise<void> {
    setPendingValue(isDone);
    try {
      await runRequest(api => setTaskStatus(api, id, isDone ? 'done' : 'open'));
    } finally {
      setPendingValue(null);
    }
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('team.tasks.deleteTitle'),
      message: title,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await runRequest(api => deleteTask(api, id));
  }

  return (
    <>
      <Row gap="xs">
        <Stack fill>
          {canComplete ? (
            <CheckRow
              title={title}
              subtitle={assigneeName}
              value={pendingValue ?? status === 'done'}
              onChange={saveStatus}
            />
          ) : (
            <ListRow
              leading={<Icon icon={status === 'done' ? Check : CirclePause} size={24} />}
              title={title}
              subtitle={assigneeName}
            />
          )}
        </Stack>
        {canDelete && (
          <IconButton
            icon={Trash}
            color="textSecondary"
            label={t('team.tasks.delete', { title })}
            onPress={confirmAndDelete}
          />
        )}
      </Row>
      <TaskDetails task={task} />
    </>
  );
}
