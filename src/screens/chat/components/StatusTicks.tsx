import { View } from 'react-native';

import type { Message } from '@/api/generated';
import { Icon, type IconName } from '@/components/Icon';
import { t } from '@/i18n';
import type { ColorName } from '@/theme/useColors';

const ICONS = {
  sending: 'time-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  delivered: 'checkmark-done',
  read: 'checkmark-done-circle',
} as const satisfies Record<string, IconName>;

export type DeliveryStatus = keyof typeof ICONS;

export function getDeliveryStatus({ deliveredAt, readAt }: Message): DeliveryStatus {
  if (readAt) return 'read';
  return deliveredAt ? 'delivered' : 'sent';
}

export function StatusTicks({ status, color }: { status: DeliveryStatus; color: ColorName }) {
  return (
    <View accessible role="img" aria-label={t(`chat.status.${status}`)}>
      <Icon name={ICONS[status]} size={16} color={color} />
    </View>
  );
}
