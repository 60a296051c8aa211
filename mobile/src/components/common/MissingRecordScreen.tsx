import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui';
import { Header } from './Header';
import { Screen } from './Screen';

export function MissingRecordScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={title} />}>
      <EmptyState
        icon={FileX}
        tone="neutral"
        title={t('common.missingRecord.title')}
        hint={t('common.missingRecord.hint')}
      />
    </Screen>
  );
}
