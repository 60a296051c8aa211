import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function FleetScreen(): ReactNode {
  return <Screen header={<Header title="Fleet" />} />;
}
