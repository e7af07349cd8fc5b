import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './tones';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron of a tappable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function IconTile({ icon, tone = 'success' }: { icon: IconName; tone?: Tone }) {
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-xl ${TONES[tone].fillClass}`}>
      <Icon name={icon} color={TONES[tone].color} />
    </View>
  );
}

/** A row of a menu or a list: an icon or picture, two lines of text, and a value or chevron. */
export function Row({ title, subtitle, icon, tone, leading, trailing, onPress }: RowProps) {
  const classes = 'min-h-14 flex-row items-center gap-3 py-3';
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View className="flex-1 gap-0.5">
        <Text isStrong color={tone === 'danger' ? 'danger' : 'primaryText'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="secondaryText" />)}
    </>
  );
  return onPress ? (
    <Touchable className={classes} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View className={classes}>{content}</View>
  );
}
