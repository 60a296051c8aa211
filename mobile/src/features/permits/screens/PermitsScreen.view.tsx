import type { Flight, PermitApplication } from '@vencejo/core';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Header, Screen } from '../../../components/common';
import { Button, EmptyState } from '../../../components/ui';
import { NoticeCard } from '../components/NoticeCard';

export interface PermitItem extends PermitApplication {
  flight: Flight;
  canEdit: boolean;
}

interface PermitsViewProps {
  items: PermitItem[];
  onAdd(): void;
  onOpen(item: PermitItem): void;
}

export function PermitsView({ items, onAdd, onOpen }: PermitsViewProps): ReactNode {
  const { t } = useTranslation();
  const addAction = { label: t('permits.add'), onPress: onAdd };
  return (
    <Screen
      scrollable={false}
      header={<Header title={t('settings.more.Permits')} />}
      footer={items.length > 0 && <Button icon={Plus} {...addAction} />}
    >
      <CardList
        items={items}
        renderCard={item => (
          <NoticeCard
            flight={item.flight}
            permit={item}
            onPress={item.canEdit ? () => onOpen(item) : undefined}
          />
        )}
        emptyState={
          <EmptyState
            icon={Building}
            title={t('permits.empty.title')}
            hint={t('permits.empty.hint')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
