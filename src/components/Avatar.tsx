import { View } from 'react-native';

import type { Media, Thumbnail } from '@/api/generated';
import { selectById } from '@/theme/selectById';

import { Icon } from './Icon';
import { MediaImage } from './MediaImage';
import { Text } from './Text';
import { TONES } from './tones';

const AVATAR_TONES = [TONES.info, TONES.success, TONES.warning, TONES.danger];

interface AvatarProps {
  person: { id: string; name: string | null; avatar: Media | Thumbnail | null };
  size?: number;
}

/** A person's photo, or their initial. */
export function Avatar({ person, size = 40 }: AvatarProps) {
  const { fillClass, color } = selectById(AVATAR_TONES, person.id);
  const [initial] = person.name ?? '';
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full ${fillClass}`}
      style={{ width: size, height: size }}
    >
      {initial ? (
        <Text
          isStrong
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={color} />
      )}
      {person.avatar && <MediaImage media={person.avatar} />}
    </View>
  );
}
