import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function HomeScreen(): ReactNode {
  return <Screen header={<Header title="Home" />} />;
}
