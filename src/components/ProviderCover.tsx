import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import type { Provider, ProviderSummary } from '@/api/generated';
import { CATEGORY_ILLUSTRATIONS, COVER_SUBJECTS } from '@/theme/illustrations';
import { selectById } from '@/theme/selectById';
import { applyOpacity, useColors } from '@/theme/useColors';

import { Illustration } from './Illustration';
import { MediaImage } from './MediaImage';

interface ProviderCoverProps {
  provider: Pick<ProviderSummary | Provider, 'id' | 'category' | 'cover'>;
  size: number;
  /** A banner has the parent's width, and `size` as its height. */
  shape?: 'square' | 'round' | 'banner';
}

const SHAPE_CLASSES = { square: 'rounded-xl', round: 'rounded-full', banner: 'pt-6' };

/** A provider's photo, or an illustration composed from its category and id. */
export function ProviderCover({ provider, size, shape = 'square' }: ProviderCoverProps) {
  const tint = useColors()[provider.category];
  // A banner's top is saturated, because the light status bar lies on it.
  const isBanner = shape === 'banner';
  const subjectSize = size * (isBanner ? 0.5 : 0.66);
  return (
    <View
      className={`items-center justify-center overflow-hidden bg-surface ${SHAPE_CLASSES[shape]}`}
      style={{ width: isBanner ? '100%' : size, height: size }}
    >
      <LinearGradient
        colors={
          isBanner
            ? [tint, applyOpacity(tint, 0.2)]
            : [applyOpacity(tint, 0.12), applyOpacity(tint, 0.34)]
        }
        style={StyleSheet.absoluteFill}
      />
      {provider.cover ? (
        <MediaImage media={provider.cover} size={isBanner ? 'display' : 'thumbnail'} />
      ) : (
        <View style={{ paddingEnd: subjectSize * 0.2, paddingBottom: subjectSize * 0.14 }}>
          <Illustration
            name={selectById(COVER_SUBJECTS[provider.category], provider.id)}
            size={subjectSize}
          />
          <View className="absolute bottom-0 end-0">
            <Illustration
              name={CATEGORY_ILLUSTRATIONS[provider.category]}
              size={subjectSize * 0.52}
            />
          </View>
        </View>
      )}
    </View>
  );
}
