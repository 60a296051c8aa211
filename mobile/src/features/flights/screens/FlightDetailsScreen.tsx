import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function FlightDetailsScreen(): ReactNode {
  return <Screen header={<Header title="FlightDetails" />} />;
}
