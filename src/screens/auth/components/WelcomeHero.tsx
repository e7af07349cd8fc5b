import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';
import { useIsNarrow } from '@/theme/useIsNarrow';

export function WelcomeHero({ onSwitchLanguage }: { onSwitchLanguage: () => void }) {
  const pictureSize = useIsNarrow() ? 104 : 160;
  return (
    <View className="items-center px-4 pb-6">
      <Touchable
        onPress={onSwitchLanguage}
        className="min-h-11 flex-row items-center gap-2 self-end rounded-full bg-header-tile px-4"
      >
        <Icon name="language" size={18} color="onHeader" />
        <Text color="onHeader">{t('auth.otherLanguage')}</Text>
      </Touchable>
      <View className="mb-2 mt-3 items-center justify-end" style={{ height: pictureSize }}>
        <View
          className="absolute rounded-full bg-accent"
          style={{ width: pictureSize, height: pictureSize }}
        />
        <View className="flex-row items-end pb-1 is-rtl:flex-row-reverse">
          <View className="-mx-2" style={{ transform: [{ scaleX: -1 }] }}>
            <Illustration name="cat" size={pictureSize * 0.625} />
          </View>
          <View className="-mx-2">
            <Illustration name="dog" size={pictureSize * 0.85} />
          </View>
        </View>
      </View>
      <Text role="heading" variant="display" color="onHeader">
        {t('common.appName')}
      </Text>
      <Text variant="lead" color="onHeader" align="center" className="max-w-80">
        {t('auth.tagline')}
      </Text>
    </View>
  );
}
