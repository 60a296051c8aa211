import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function AssistantScreen(): ReactNode {
  return <Screen header={<Header title="Assistant" />} />;
}
