import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useProfile } from '@/api/profile';
import { useUnreadChatCount } from '@/stores/unreadCounts';

import { TAB_SCREENS, type TabParams } from './routes';
import { TabBar } from './TabBar';
import { TABS_BY_ROLE } from './tabs';

const Tabs = createBottomTabNavigator<TabParams>();

export function RoleTabs() {
  const { role } = useProfile();
  const unreadChatCount = useUnreadChatCount();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS_BY_ROLE[role ?? 'owner'].map((name) => {
        const component = TAB_SCREENS[name];
        return (
          component && (
            <Tabs.Screen
              key={name}
              name={name}
              component={component}
              options={{ tabBarBadge: name === 'Chats' ? unreadChatCount : 0 }}
            />
          )
        );
      })}
    </Tabs.Navigator>
  );
}
