import type { ReactNode } from 'react';
import { useIsOnline } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { usePermitWizard } from '../hooks/usePermitWizard';
import { PermitWizardView } from './PermitWizardScreen.view';

export function PermitWizardScreen({ route }: ScreenProps<'PermitWizard'>): ReactNode {
  const wizard = usePermitWizard(route.params?.flightId);
  const isOnline = useIsOnline();
  return <PermitWizardView wizard={wizard} isOnline={isOnline} />;
}
