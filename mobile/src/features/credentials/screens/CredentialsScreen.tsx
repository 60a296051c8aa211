import type { ReactNode } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { useCredentialItems } from '../hooks/useCredentialItems';
import { CredentialsView } from './CredentialsScreen.view';

export function CredentialsScreen({ navigation }: ScreenProps<'Credentials'>): ReactNode {
  const items = useCredentialItems();
  return (
    <CredentialsView
      items={items}
      onAdd={() => navigation.navigate('CredentialForm')}
      onOpen={credentialId => navigation.navigate('CredentialForm', { credentialId })}
    />
  );
}
