import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function CredentialsScreen(): ReactNode {
  return <Screen header={<Header title="Credentials" />} />;
}
