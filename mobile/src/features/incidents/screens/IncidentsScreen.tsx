import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function IncidentsScreen(): ReactNode {
  return <Screen header={<Header title="Incidents" />} />;
}
