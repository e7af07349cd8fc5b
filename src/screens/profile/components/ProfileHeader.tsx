import { View } from 'react-native';

import type { Profile } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { Illustration } from '@/components/Illustration';
import { Text } from '@/components/Text';
import { formatIdentifier } from '@/format/text';
import { t } from '@/i18n';

export function ProfileHeader({ profile, onEdit }: { profile: Profile; onEdit: () => void }) {
  return (
    <View className="flex-row items-center gap-3 py-1">
      <View className="rounded-full bg-surface p-0.5">
        <Avatar person={profile} size={60} />
        {profile.isPremium && (
          <View className="absolute -bottom-1 -end-1 rounded-full bg-surface p-1">
            <Illustration name="crown" size={18} />
          </View>
        )}
      </View>
      <View className="flex-1">
        <Text role="heading" variant="header" color="onHeader" numberOfLines={2}>
          {profile.name}
        </Text>
        <Text color="onHeader" numberOfLines={1}>
          {formatIdentifier(profile.phone ?? profile.email ?? '')}
        </Text>
      </View>
      <IconButton
        icon="create-outline"
        variant="header"
        label={t('profile.edit')}
        onPress={onEdit}
      />
    </View>
  );
}
