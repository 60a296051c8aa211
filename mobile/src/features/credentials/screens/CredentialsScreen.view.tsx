import IdCard from 'lucide-react-native/icons/id-card';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Header, Screen } from '../../../components/common';
import { Button, EmptyState } from '../../../components/ui';
import { CredentialCard } from '../components/CredentialCard';
import type { CredentialItem } from '../hooks/useCredentialItems';

interface CredentialsViewProps {
  items: CredentialItem[];
  onAdd(): void;
  onOpen(credentialId: string): void;
}

export function CredentialsView({ items, onAdd, onOpen }: CredentialsViewProps): ReactNode {
  const { t } = useTranslation();
  const addAction = { label: t('credentials.add'), onPress: onAdd };
  return (
    <Screen
      scrollable={false}
      header={<Header title={t('credentials.title')} />}
      footer={items.length > 0 && <Button icon={Plus} {...addAction} />}
    >
      <CardList
        items={items}
        renderCard={item => <CredentialCard item={item} onPress={() => onOpen(item.id)} />}
        emptyState={
          <EmptyState
            icon={IdCard}
            title={t('credentials.empty.title')}
            hint={t('credentials.empty.hint')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
