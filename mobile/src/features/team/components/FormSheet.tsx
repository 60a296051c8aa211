import type { ReactNode } from 'react';
import { Button, Sheet } from '../../../components/ui';
import { confirmDiscard, useExclusiveAction } from '../../../hooks';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  isDirty: boolean;
  /** `submitForm` is for the keyboard's return key. */
  renderFields(submitForm: () => void): ReactNode;
  onSubmit(): Promise<void>;
  onClose(): void;
}

export function FormSheet({
  title,
  submitLabel,
  isDirty,
  renderFields,
  onSubmit,
  onClose,
}: FormSheetProps): ReactNode {
  const { runAction: submitForm, isPending } = useExclusiveAction(onSubmit);
  const { runAction: requestClose } = useExclusiveAction(async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={<Button label={submitLabel} loading={isPending} onPress={submitForm} />}
    >
      {renderFields(submitForm)}
    </Sheet>
  );
}
