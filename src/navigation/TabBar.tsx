import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

import { TAB_ICONS, type TabName } from './tabs';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface pt-2"
      style={{ paddingBottom: Math.max(insets.bottom, 8) }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as TabName;
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={t(`common.tabs.${name}`)}
            aria-selected={isSelected}
            className="flex-1 items-center gap-1"
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(name);
            }}
          >
            <View
              className={`h-8 w-14 items-center justify-center rounded-full ${isSelected ? 'bg-selected' : 'bg-transparent'}`}
            >
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={22}
                color={isSelected ? 'link' : 'secondaryText'}
              />
              <Badge
                count={Number(descriptors[route.key]?.options.tabBarBadge ?? 0)}
                className="absolute -top-1 end-1"
              />
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'link' : 'secondaryText'}
              isStrong={isSelected}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.1}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
