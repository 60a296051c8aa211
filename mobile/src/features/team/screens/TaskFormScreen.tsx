import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function TaskFormScreen(): ReactNode {
  return <Screen header={<Header title="TaskForm" />} />;
}
