import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function PermitWizardScreen(): ReactNode {
  return <Screen header={<Header title="PermitWizard" />} />;
}
