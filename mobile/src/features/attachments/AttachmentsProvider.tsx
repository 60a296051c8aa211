import type { PropsWithChildren, ReactNode } from 'react';

export function AttachmentsProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}
