import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function PlannerScreen(): ReactNode {
  return <Screen header={<Header title="Planner" />} />;
}
