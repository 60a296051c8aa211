import type { Flight } from '@vencejo/core';
import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Drone from 'lucide-react-native/icons/drone';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GuidanceNotice, Logo, Screen, SkyHero, TabHeader } from '../../../components/common';
import {
  Button,
  Card,
  EmptyState,
  FontScaleLimit,
  IconButton,
  IconCircle,
  Row,
  Section,
  Text,
  Touchable,
} from '../../../components/ui';
import { ExpiringCredentialsSection } from '../../credentials';
import { DueMaintenanceSection } from '../../fleet';
import { NotificationsDeniedBanner } from '../../reminders';
import { ReceivedInvites } from '../../team';
import { UpcomingFlightCard } from '../components/UpcomingFlightCard';
import { styles } from './HomeScreen.styles';

const MAX_LISTED_FLIGHTS = 5;

interface HomeViewProps {
  firstName: string;
  upcomingFlights: Flight[];
  onOpenFlight(flight: Flight): void;
  onOpenScreen(screen: 'Planner' | 'Incidents' | 'Assistant' | 'Settings'): void;
  onOpenTab(tab: 'Fleet' | 'Logbook'): void;
}

function QuickAction({
  icon,
  label,
  onPress,
}: {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.quickAction}>
      <IconCircle icon={icon} size={44} />
      <FontScaleLimit>
        <Text variant="captionStrong" align="center">
          {label}
        </Text>
      </FontScaleLimit>
    </Touchable>
  );
}

export function HomeView({
  firstName,
  upcomingFlights,
  onOpenFlight,
  onOpenScreen,
  onOpenTab,
}: HomeViewProps): ReactNode {
  const { t } = useTranslation();
  const settingsButton = (
    <IconButton
      icon={Settings}
      label={t('home.settings')}
      onPress={() => onOpenScreen('Settings')}
    />
  );
  const seeAllButton = (
    <Button compact variant="text" label={t('home.seeAll')} onPress={() => onOpenTab('Logbook')} />
  );
  return (
    <Screen header={<TabHeader title={<Logo />} actions={settingsButton} />}>
      <SkyHero style={styles.hero}>
        <Text variant="bodyStrong" color="textInverse" numberOfLines={1}>
          {t('home.greeting', { name: firstName })}
        </Text>
        <Text variant="display" allowFontScaling={false} color="textInverse" role="heading">
          {t('home.headline')}
        </Text>
      </SkyHero>
      <Card style={styles.actionCard}>
        <Button
          icon={MapPinPlus}
          label={t('home.newFlight')}
          onPress={() => onOpenScreen('Planner')}
        />
        <Row align="flex-start">
          <QuickAction icon={Drone} label={t('home.fleet')} onPress={() => onOpenTab('Fleet')} />
          <QuickAction
            icon={TriangleAlert}
            label={t('home.incidents')}
            onPress={() => onOpenScreen('Incidents')}
          />
          <QuickAction
            icon={MessageCircle}
            label={t('home.assistant')}
            onPress={() => onOpenScreen('Assistant')}
          />
        </Row>
      </Card>
      <ReceivedInvites />
      <NotificationsDeniedBanner />
      <Section
        title={t('home.upcoming')}
        count={upcomingFlights.length}
        action={upcomingFlights.length > MAX_LISTED_FLIGHTS && seeAllButton}
      >
        {upcomingFlights.slice(0, MAX_LISTED_FLIGHTS).map(flight => (
          <UpcomingFlightCard
            key={flight.id}
            flight={flight}
            onPress={() => onOpenFlight(flight)}
          />
        ))}
        {upcomingFlights.length > 0 ? (
          <GuidanceNotice />
        ) : (
          <EmptyState
            icon={CalendarClock}
            title={t('home.emptyTitle')}
            hint={t('home.emptyHint')}
          />
        )}
      </Section>
      <DueMaintenanceSection />
      <ExpiringCredentialsSection />
    </Screen>
  );
}
