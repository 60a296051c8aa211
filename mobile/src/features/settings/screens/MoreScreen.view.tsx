import type { User } from '@vencejo/core';
import Building from 'lucide-react-native/icons/building';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import IdCard from 'lucide-react-native/icons/id-card';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../../../components/common';
import {
  Badge,
  Card,
  Icon,
  IconCircle,
  ListCard,
  ListRow,
  Row,
  Stack,
  Text,
} from '../../../components/ui';

const TOOL_LINKS = [
  { route: 'Credentials', icon: IdCard, tone: 'accent' },
  { route: 'Permits', icon: Building, tone: 'accent' },
  { route: 'Incidents', icon: TriangleAlert, tone: 'accent' },
  { route: 'Reports', icon: FileText, tone: 'accent' },
  { route: 'Assistant', icon: MessageCircle, tone: 'accent' },
] as const;

const ACCOUNT_LINKS = [
  { route: 'Plans', icon: Gauge, tone: 'neutral' },
  { route: 'SyncStatus', icon: RefreshCw, tone: 'neutral' },
  { route: 'Settings', icon: Settings, tone: 'neutral' },
] as const;

type MenuLink = (typeof TOOL_LINKS | typeof ACCOUNT_LINKS)[number];

interface MoreViewProps {
  pilot: Pick<User, 'name' | 'email' | 'operatorRegNo' | 'plan'>;
  onOpen(route: MenuLink['route'] | 'Profile'): void;
}

export function MoreView({ pilot, onOpen }: MoreViewProps): ReactNode {
  const { t } = useTranslation();

  function renderLink({ route, icon, tone }: MenuLink): ReactNode {
    const title = t(`settings.more.${route}`);
    return (
      <ListRow key={route} title={title} icon={icon} tone={tone} onPress={() => onOpen(route)} />
    );
  }

  return (
    <Screen header={<TabHeader title={t('common.tabs.More')} />}>
      <Card onPress={() => onOpen('Profile')}>
        <Row gap="md">
          <IconCircle icon={UserRound} size={52} />
          <Stack fill gap="xs">
            <Text variant="subheading">{pilot.name}</Text>
            <Text variant="caption" color="textSecondary">
              {pilot.email}
            </Text>
            <Row wrap gap="xs">
              <Badge tone="accent" label={t(`common.plan.${pilot.plan}`)} />
              {pilot.operatorRegNo ? <Badge label={pilot.operatorRegNo} /> : null}
            </Row>
          </Stack>
          <Icon icon={ChevronRight} size={18} />
        </Row>
      </Card>
      <ListCard>{TOOL_LINKS.map(renderLink)}</ListCard>
      <ListCard>{ACCOUNT_LINKS.map(renderLink)}</ListCard>
    </Screen>
  );
}
