import type { ColorName } from '@/theme/useColors';

import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  plain: { classes: '', color: 'secondaryText' },
  header: { classes: 'bg-header-control', color: 'onHeader' },
  tinted: { classes: 'bg-selected', color: 'link' },
  primary: { classes: 'bg-button', color: 'onButton' },
  surface: { classes: 'bg-surface', color: 'primaryText' },
  overlay: { classes: 'bg-scrim', color: 'white' },
} as const satisfies Record<string, { classes: string; color: ColorName }>;

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  badgeCount?: number;
}

export function IconButton({
  icon,
  variant = 'plain',
  color,
  badgeCount = 0,
  className = '',
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      className={`h-11 w-11 items-center justify-center rounded-full ${VARIANTS[variant].classes} ${className}`}
      {...props}
    >
      <Icon name={icon} size={22} color={color ?? VARIANTS[variant].color} />
      <Badge count={badgeCount} className="absolute -end-0.5 -top-0.5" />
    </Touchable>
  );
}
