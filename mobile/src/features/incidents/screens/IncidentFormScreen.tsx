import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function IncidentFormScreen(): ReactNode {
  return <Screen header={<Header title="IncidentForm" />} />;
}
