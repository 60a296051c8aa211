import type { Flight } from '@vencejo/core';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Stack } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks';
import { FlightCard } from '../../flights';

export function ApprovalsTab({ flights }: { flights: Flight[] }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  if (flights.length === 0) {
    return (
      <EmptyState
        icon={ClipboardCheck}
        title={t('team.approvals.emptyTitle')}
        hint={t('team.approvals.emptyHint')}
      />
    );
  }
  return (
    <Stack gap="sm">
      {flights.map(flight => (
        <FlightCard
          key={flight.id}
          flight={flight}
          onPress={() => navigate('FlightApproval', { flightId: flight.id })}
        />
      ))}
    </Stack>
  );
}
