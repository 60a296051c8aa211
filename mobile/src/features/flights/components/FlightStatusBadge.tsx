import type { FlightStatus } from '@vencejo/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/ui';
import type { Tone } from '../../../theme';

const STATUS_TONES: Record<FlightStatus, Tone> = {
  draft: 'neutral',
  planned: 'accent',
  pending_approval: 'warning',
  approved: 'accent',
  rejected: 'danger',
  in_progress: 'warning',
  completed: 'success',
  cancelled: 'neutral',
};

export function FlightStatusBadge({ status }: { status: FlightStatus }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`common.flightStatus.${status}`)} tone={STATUS_TONES[status]} />;
}
