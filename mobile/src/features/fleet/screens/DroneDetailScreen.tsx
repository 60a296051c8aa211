import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function DroneDetailScreen(): ReactNode {
  return <Screen header={<Header title="DroneDetail" />} />;
}
