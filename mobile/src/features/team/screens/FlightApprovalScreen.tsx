import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function FlightApprovalScreen(): ReactNode {
  return <Screen header={<Header title="FlightApproval" />} />;
}
