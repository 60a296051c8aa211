import { isUpcomingFlight, taskRequestSchema } from '@vencejo/core';
import type { TaskRequest } from '@vencejo/core';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createTask } from '../../../api/team';
import { useSchemaForm } from '../../../components/form';
import { useDevice } from '../../../device';
import { showToast } from '../../../feedback';
import { useDiscardGuard, useNow } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useTeam } from '../../../store';
import { useTeamRequest } from '../hooks/useTeamRequest';
import { useUnflownTeamFlights } from '../hooks/useUnflownTeamFlights';
import { TaskFormView } from './TaskFormScreen.view';

export function TaskFormScreen({ navigation }: ScreenProps<'TaskForm'>): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const runRequest = useTeamRequest();
  const members = useTeam().data?.members ?? [];
  const nowMs = useNow();
  const flights = useUnflownTeamFlights().filter(flight => isUpcomingFlight(flight, nowMs));
  const [id] = useState(() => device.createId());
  const form = useSchemaForm(taskRequestSchema, {
    id,
    title: '',
    assigneeId: '',
    dueDate: null,
    flightId: null,
  });
  const { releaseGuard } = useDiscardGuard(form.formState.isDirty);

  async function assignTask(task: TaskRequest): Promise<void> {
    await runRequest(api => createTask(api, task));
    releaseGuard();
    if (navigation.isFocused()) navigation.goBack();
    showToast(t('team.tasks.assigned'));
  }

  return (
    <TaskFormView
      control={form.control}
      members={members}
      flights={flights}
      onSubmit={form.handleSubmit(assignTask)}
    />
  );
}
