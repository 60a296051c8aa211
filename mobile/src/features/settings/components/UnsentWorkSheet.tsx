import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../../../components/ui';

export interface UnsentWorkChoice {
  onKeep(): Promise<void>;
  onDiscard(): Promise<void>;
  onClose(): void;
}

export function UnsentWorkSheet({ onKeep, onDiscard, onClose }: UnsentWorkChoice): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t('settings.unsent.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('settings.unsent.keep')} onPress={onKeep} />
          <Button variant="dangerText" label={t('settings.unsent.discard')} onPress={onDiscard} />
        </>
      }
    >
      <Text>{t('settings.unsent.message')}</Text>
    </Sheet>
  );
}
