import type { LucideIcon } from 'lucide-react-native';
import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

interface ConfirmationState {
  queue: (Confirmation & { resolve(isConfirmed: boolean): void })[];
  /** The mounted dialog hosts. The last one is in the topmost native window and shows the dialog. */
  hostIds: string[];
}

export const useConfirmationStore = create<ConfirmationState>(() => ({ queue: [], hostIds: [] }));

/** Shows a dialog and resolves to whether the user confirmed. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  return new Promise(resolve => {
    useConfirmationStore.setState(({ queue }) => ({
      queue: [...queue, { ...confirmation, resolve }],
    }));
  });
}

export function answerConfirmation(isConfirmed: boolean): void {
  const [current, ...queue] = useConfirmationStore.getState().queue;
  useConfirmationStore.setState({ queue });
  current?.resolve(isConfirmed);
}
