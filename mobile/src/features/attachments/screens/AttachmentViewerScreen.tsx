import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/common';

export function AttachmentViewerScreen(): ReactNode {
  return <Screen header={<Header title="AttachmentViewer" />} />;
}
