import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { Reel } from '@/api/generated';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatElapsedTime } from '@/format/dates';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { AuthorAvatar, getAuthorName } from './Author';

const COLLAPSED_LINE_COUNT = 2;
// A caption of many line breaks would otherwise push the controls off the screen.
const EXPANDED_LINE_COUNT = 12;

/** The author, the link to their listing, and the caption. */
export function ReelCaption({ reel }: { reel: Reel }) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { provider, allowedActions, caption } = reel;
  const name = getAuthorName(reel);
  const openProvider =
    provider && allowedActions.includes('open_provider')
      ? () => navigation.navigate('Provider', { id: provider.id })
      : undefined;

  const author = (
    <View className="flex-row items-center gap-3">
      <View className="rounded-full border-2 border-white bg-surface">
        <AuthorAvatar post={reel} size={40} />
      </View>
      <View className="shrink">
        <View className="flex-row items-center gap-1">
          <Text isStrong color="white" numberOfLines={1} className="shrink">
            {name}
          </Text>
          {openProvider && <Icon name="chevron-forward" size={14} color="white" />}
        </View>
        <Text variant="caption" color="white" numberOfLines={1}>
          {joinFacts([
            provider && t(`common.categories.${provider.category}`),
            formatElapsedTime(reel.createdAt),
          ])}
        </Text>
      </View>
    </View>
  );

  return (
    <View pointerEvents="box-none">
      <View pointerEvents="box-none" className="flex-row items-center gap-3">
        <View className="flex-1">
          {openProvider ? <Touchable onPress={openProvider}>{author}</Touchable> : author}
        </View>
        {provider && allowedActions.includes('book') ? (
          <Button
            variant="accent"
            size="small"
            label={t('common.book')}
            onPress={() => navigation.navigate('BookingForm', { providerId: provider.id })}
          />
        ) : (
          openProvider && (
            <Button variant="accent" size="small" label={t('reels.shop')} onPress={openProvider} />
          )
        )}
      </View>
      {caption ? (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-mb-2 min-h-11 justify-center py-2"
        >
          <Text
            color="white"
            numberOfLines={isExpanded ? EXPANDED_LINE_COUNT : COLLAPSED_LINE_COUNT}
          >
            {caption}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}
