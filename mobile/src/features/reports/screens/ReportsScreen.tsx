import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function ReportsScreen(): ReactNode {
  return <Screen header={<Header title="Reports" />} />;
}
