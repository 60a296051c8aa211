import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function PermitsScreen(): ReactNode {
  return <Screen header={<Header title="Permits" />} />;
}
