import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

interface DiscoverHeaderProps {
  placeName: string;
  searchText: string;
  activeFilterCount: number;
  actions?: ReactNode;
  onChangePlace: () => void;
  onSearchTextChange: (text: string) => void;
  onOpenFilters: () => void;
}

export function DiscoverHeader(props: DiscoverHeaderProps) {
  return (
    <>
      <View className="flex-row items-center justify-between gap-2">
        <Touchable
          label={t('discover.changePlace', { place: props.placeName })}
          onPress={props.onChangePlace}
          className="shrink"
        >
          <Text variant="caption" color="onHeader">
            {t('discover.careNear')}
          </Text>
          <View className="flex-row items-center gap-1">
            <Icon name="location" size={18} color="onHeader" />
            <Text variant="header" color="onHeader" numberOfLines={1} className="shrink">
              {props.placeName}
            </Text>
            <Icon name="chevron-down" size={16} color="onHeader" />
          </View>
        </Touchable>
        <View className="flex-row gap-2">{props.actions}</View>
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField
            label={t('discover.search')}
            placeholder={t('discover.searchPlaceholder')}
            value={props.searchText}
            onChange={props.onSearchTextChange}
          />
        </View>
        <IconButton
          icon="options-outline"
          variant="header"
          label={t('discover.filters')}
          badgeCount={props.activeFilterCount}
          onPress={props.onOpenFilters}
        />
      </View>
    </>
  );
}
