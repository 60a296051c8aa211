import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function PlansScreen(): ReactNode {
  return <Screen header={<Header title="Plans" />} />;
}
