import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function ChecklistRunScreen(): ReactNode {
  return <Screen header={<Header title="ChecklistRun" />} />;
}
