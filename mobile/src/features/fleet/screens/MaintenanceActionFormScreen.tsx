import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function MaintenanceActionFormScreen(): ReactNode {
  return <Screen header={<Header title="MaintenanceActionForm" />} />;
}
