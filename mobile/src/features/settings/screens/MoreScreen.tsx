import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function MoreScreen(): ReactNode {
  return <Screen header={<Header title="More" />} />;
}
