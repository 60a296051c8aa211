import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function LogbookScreen(): ReactNode {
  return <Screen header={<Header title="Logbook" />} />;
}
