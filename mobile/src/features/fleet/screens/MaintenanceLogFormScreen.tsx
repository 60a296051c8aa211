import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function MaintenanceLogFormScreen(): ReactNode {
  return <Screen header={<Header title="MaintenanceLogForm" />} />;
}
