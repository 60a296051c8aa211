import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function DroneWizardScreen(): ReactNode {
  return <Screen header={<Header title="DroneWizard" />} />;
}
