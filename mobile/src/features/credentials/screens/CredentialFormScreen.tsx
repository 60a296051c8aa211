import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function CredentialFormScreen(): ReactNode {
  return <Screen header={<Header title="CredentialForm" />} />;
}
