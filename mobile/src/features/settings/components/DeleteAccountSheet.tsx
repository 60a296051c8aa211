import Archive from 'lucide-react-native/icons/archive';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Icon, Row, Sheet, Text } from '../../../components/ui';
import { useIsOnline } from '../../../hooks';
import { useUser } from '../../../store';
import { useAccountDeletion } from '../hooks/useAccountDeletion';

const CONSEQUENCES = [
  { id: 'data', icon: Trash },
  { id: 'subscription', icon: CreditCard },
  { id: 'records', icon: Archive },
  { id: 'team', icon: Users },
] as const;

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isTeamOwner = useUser().role === 'owner';
  const confirmAndDelete = useAccountDeletion();
  return (
    <Sheet
      title={t('settings.deletion.title')}
      onClose={onClose}
      footer={
        <Button
          variant="danger"
          label={t(isOnline ? 'settings.deletion.action' : 'common.needsConnection')}
          disabled={!isOnline}
          onPress={confirmAndDelete}
        />
      }
    >
      {CONSEQUENCES.filter(({ id }) => id !== 'team' || isTeamOwner).map(({ id, icon }) => (
        <Row key={id} gap="md" align="flex-start">
          <Icon icon={icon} />
          <Text>{t(`settings.deletion.consequences.${id}`)}</Text>
        </Row>
      ))}
    </Sheet>
  );
}
