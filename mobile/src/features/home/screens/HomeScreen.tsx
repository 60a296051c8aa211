import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Logo, Screen, TabHeader } from '../../../components/common';
import { Button } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Screen header={<TabHeader title={<Logo />} />}>
      <Button label={t('home.newFlight')} onPress={() => navigation.navigate('Planner')} />
    </Screen>
  );
}
