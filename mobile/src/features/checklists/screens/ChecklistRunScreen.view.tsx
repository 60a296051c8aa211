import type { ChecklistPhase } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../../components/common';
import { Banner, Button, Stack, Text } from '../../../components/ui';
import { useFormatter } from '../../../i18n';
import { ChecklistCard } from '../components/ChecklistCard';
import type { Checklist } from '../hooks/useChecklist';

interface ChecklistRunViewProps {
  phase: ChecklistPhase;
  flightTitle: string;
  timeZone: string;
  checklist: Checklist;
  completesFlight: boolean;
  onComplete(): Promise<void>;
}

export function ChecklistRunView({
  phase,
  flightTitle,
  timeZone,
  checklist,
  completesFlight,
  onComplete,
}: ChecklistRunViewProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { items, completedAt, isEveryItemDone, updateItem } = checklist;
  const completeButton = (
    <Button
      label={t(completesFlight ? 'checklists.completeFlight' : 'checklists.complete')}
      disabled={!isEveryItemDone}
      onPress={onComplete}
    />
  );
  return (
    <Screen
      header={<Header title={t(`checklists.phases.${phase}`)} />}
      footer={(!completedAt || completesFlight) && completeButton}
    >
      <Stack gap="xs">
        <Text variant="title" role="heading">
          {flightTitle}
        </Text>
        {!completedAt && <Text color="textSecondary">{t('checklists.hint')}</Text>}
      </Stack>
      {completedAt && (
        <Banner
          tone="success"
          message={t('checklists.completed', {
            time: formatter.formatDateTime(completedAt, timeZone),
          })}
        />
      )}
      <ChecklistCard items={items} onUpdateItem={completedAt ? undefined : updateItem} />
    </Screen>
  );
}
