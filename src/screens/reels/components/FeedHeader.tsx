import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '@/api/useIsOnline';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { BackButton } from '@/components/Screen';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

import { toggleMuted, useIsMuted } from '../playbackState';
import { useIsTab } from './useFeedBottomInset';

export function FeedHeader() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = useIsTab();
  const isMuted = useIsMuted();
  const isOnline = useIsOnline();
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 gap-3 px-4"
      style={{ top: insets.top + 12 }}
    >
      <View pointerEvents="box-none" className="flex-row items-center gap-2">
        {isTab ? (
          <Text role="heading" variant="title" color="white">
            {t('reels.title')}
          </Text>
        ) : (
          <BackButton variant="overlay" />
        )}
        <IconButton
          icon={isMuted ? 'volume-mute' : 'volume-high'}
          variant="overlay"
          label={t(isMuted ? 'reels.unmute' : 'reels.mute')}
          onPress={toggleMuted}
          className="ms-auto"
        />
        {isTab && (
          <IconButton
            icon="add"
            variant="overlay"
            label={t('reels.post')}
            onPress={() => navigation.navigate('PostReel')}
          />
        )}
      </View>
      {!isOnline && (
        <View className="rounded-xl bg-surface">
          <Notice icon="cloud-offline-outline" message={t('reels.offline')} />
        </View>
      )}
    </View>
  );
}
