import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function SettingsScreen(): ReactNode {
  return <Screen header={<Header title="Settings" />} />;
}
