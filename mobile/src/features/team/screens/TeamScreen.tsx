import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function TeamScreen(): ReactNode {
  return <Screen header={<Header title="Team" />} />;
}
