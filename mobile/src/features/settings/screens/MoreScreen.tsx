import type { ReactNode } from 'react';
import { useRootNavigation } from '../../../hooks';
import { useProfile, useUser } from '../../../store';
import { MoreView } from './MoreScreen.view';

export function MoreScreen(): ReactNode {
  const navigation = useRootNavigation();
  const { email, plan } = useUser();
  const { name, operatorRegNo } = useProfile();
  return (
    <MoreView
      pilot={{ name, email, operatorRegNo, plan }}
      onOpen={route => navigation.navigate(route)}
    />
  );
}
