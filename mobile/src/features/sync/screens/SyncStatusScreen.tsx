import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function SyncStatusScreen(): ReactNode {
  return <Screen header={<Header title="SyncStatus" />} />;
}
