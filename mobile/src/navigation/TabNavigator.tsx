import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Drone from 'lucide-react-native/icons/drone';
import House from 'lucide-react-native/icons/house';
import Menu from 'lucide-react-native/icons/menu';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui';
import { FleetScreen } from '../features/fleet/screens/FleetScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { LogbookScreen } from '../features/logbook/screens/LogbookScreen';
import { MoreScreen } from '../features/settings/screens/MoreScreen';
import { SyncIndicator } from '../features/sync';
import { TeamScreen } from '../features/team/screens/TeamScreen';
import { useUser } from '../store';
import { colors, fonts } from '../theme';
import { renderTabLayout } from './screenLayouts';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 58;
const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Home: House,
  Logbook: BookOpen,
  Fleet: Drone,
  Team: Users,
  More: Menu,
};

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return (
    <>
      <SyncIndicator />
      <BottomTabBar {...props} />
    </>
  );
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const { plan, teamId } = useUser();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderTabLayout}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon
            icon={TAB_ICONS[route.name]}
            size={24}
            color={focused ? 'accent' : 'textSecondary'}
          />
        ),
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textSecondary,
        // Five labels have no room to grow; iOS enlarges a tab on a long press instead.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: fonts.semibold,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 14,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          borderColor: colors.border,
          elevation: 0,
        },
      })}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Logbook" component={LogbookScreen} />
      <Tabs.Screen name="Fleet" component={FleetScreen} />
      {(plan === 'business' || teamId !== null) && (
        <Tabs.Screen name="Team" component={TeamScreen} />
      )}
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
