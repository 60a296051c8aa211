import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function FlightLogScreen(): ReactNode {
  return <Screen header={<Header title="FlightLog" />} />;
}
