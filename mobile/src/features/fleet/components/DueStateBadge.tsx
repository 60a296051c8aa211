import type { MaintenanceDueState } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, TONE_ICONS } from '../../../components/ui';

export const DUE_STATE_TONES = { overdue: 'danger', dueSoon: 'warning', done: 'success' } as const;

interface DueStateBadgeProps {
  dueState: MaintenanceDueState;
  /** Replaces the state's short name. */
  label?: string;
}

export function DueStateBadge({ dueState, label }: DueStateBadgeProps): ReactNode {
  const { t } = useTranslation();
  if (dueState === 'scheduled') return null;
  const tone = DUE_STATE_TONES[dueState];
  return (
    <Badge
      tone={tone}
      icon={TONE_ICONS[tone]}
      label={label ?? t(`fleet.actions.states.${dueState}`)}
    />
  );
}
