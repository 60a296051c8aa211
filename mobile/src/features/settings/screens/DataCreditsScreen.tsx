import type { ReactNode } from 'react';
import { useOpenUrl } from '../../../hooks';
import { DataCreditsView } from './DataCreditsScreen.view';

export function DataCreditsScreen(): ReactNode {
  const openUrl = useOpenUrl();
  return <DataCreditsView onOpenUrl={openUrl} />;
}
