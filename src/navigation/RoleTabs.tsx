import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useQueueBadges } from '@/api/moderation';
import { useProfile } from '@/api/profile';
import { useUnreadChatCount } from '@/stores/unreadCounts';

import { TAB_SCREENS, type TabParams } from './routes';
import { TabBar } from './TabBar';
import { type TabName, TABS_BY_ROLE } from './tabs';

const Tabs = createBottomTabNavigator<TabParams>();

export function RoleTabs() {
  const { role } = useProfile();
  const badgeCounts: Partial<Record<TabName, number>> = {
    Chats: useUnreadChatCount(),
    ...useQueueBadges(),
  };
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS_BY_ROLE[role ?? 'owner'].map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={TAB_SCREENS[name]}
          options={{ tabBarBadge: badgeCounts[name] }}
        />
      ))}
    </Tabs.Navigator>
  );
}
