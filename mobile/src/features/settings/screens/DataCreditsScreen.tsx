import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function DataCreditsScreen(): ReactNode {
  return <Screen header={<Header title="DataCredits" />} />;
}
