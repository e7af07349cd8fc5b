import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

export function WelcomeHero({ onSwitchLanguage }: { onSwitchLanguage: () => void }) {
  return (
    <View className="items-center px-4 pb-8">
      <Touchable
        onPress={onSwitchLanguage}
        className="min-h-11 flex-row items-center gap-2 self-end rounded-full bg-header-tile px-4"
      >
        <Icon name="language" size={18} color="onHeader" />
        <Text color="onHeader">{t('auth.otherLanguage')}</Text>
      </Touchable>
      <View className="mb-2 mt-3 h-40 items-center justify-end">
        <View className="absolute h-40 w-40 rounded-full bg-accent" />
        <View className="flex-row items-end pb-1 is-rtl:flex-row-reverse">
          <View className="-mx-2" style={{ transform: [{ scaleX: -1 }] }}>
            <Illustration name="cat" size={100} />
          </View>
          <View className="-mx-2">
            <Illustration name="dog" size={136} />
          </View>
        </View>
      </View>
      <Text role="heading" variant="display" color="onHeader">
        {t('common.appName')}
      </Text>
      <Text variant="lead" color="onHeader" align="center" className="max-w-72">
        {t('auth.tagline')}
      </Text>
    </View>
  );
}
