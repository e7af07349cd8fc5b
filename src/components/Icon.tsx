import Ionicons from '@expo/vector-icons/Ionicons';

import { isRightToLeft } from '@/i18n';
import { type ColorName, useColors } from '@/theme/useColors';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_NAMES =
  /^(arrow-(back|forward|undo)|chevron-(back|forward)|send|star-half|log-out)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. Arrows and chevrons mirror in Arabic. */
export function Icon({ name, size = 20, color = 'primaryText' }: IconProps) {
  const isMirrored = isRightToLeft() && DIRECTIONAL_NAMES.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[color]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
