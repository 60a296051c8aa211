import { useMutation } from '@tanstack/react-query';
import type { Incident } from '@vencejo/core';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DividedList, FieldMessage, ListRow, Sheet } from '../../../components/ui';
import type { ShareRequest } from '../../../device';
import { showErrorToast } from '../../../feedback';
import { useIncidentExport } from '../../reports';

const TARGETS = [
  { target: 'email', icon: Mail },
  { target: 'whatsapp', icon: MessageCircle },
  { target: 'sheet', icon: Share2 },
] as const;

interface ExportButtonProps {
  label: string;
  incidents: readonly Incident[];
}

export function ExportButton({ label, incidents }: ExportButtonProps): ReactNode {
  const { t } = useTranslation();
  const exportIncidents = useIncidentExport();
  const [isOpen, setIsOpen] = useState(false);
  const exportMutation = useMutation({
    mutationFn: (target: ShareRequest['target']) => exportIncidents(incidents, target),
    onError: showErrorToast,
  });

  function selectTarget(target: ShareRequest['target']): void {
    // On iOS, closing the sheet later would also dismiss the composer presented over it.
    setIsOpen(false);
    exportMutation.mutate(target);
  }

  return (
    <>
      <Button
        variant="tinted"
        icon={Share2}
        label={label}
        loading={exportMutation.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <DividedList>
            {TARGETS.map(({ target, icon }) => (
              <ListRow
                key={target}
                icon={icon}
                title={t(`incidents.export.targets.${target}`)}
                onPress={() => selectTarget(target)}
              />
            ))}
          </DividedList>
          <FieldMessage hint={t('incidents.export.hint')} />
        </Sheet>
      )}
    </>
  );
}
