import { View } from 'react-native';

import type { Quote } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/format/dates';
import { t } from '@/i18n';

interface CancellationTermsProps {
  terms: Pick<Quote, 'cancelDeadline' | 'isRefundable'>;
  isAccepted?: boolean;
}

/** The cancellation deadline, or what it means that it has passed. */
export function CancellationTerms({ terms, isAccepted = false }: CancellationTermsProps) {
  const { cancelDeadline, isRefundable } = terms;
  if (!cancelDeadline) return null;
  const lateKey = isAccepted ? 'bookings.terms.ended' : 'bookings.terms.finalOnceAccepted';
  const color = isRefundable ? 'link' : 'warning';
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={isRefundable ? 'shield-checkmark' : 'alert-circle'} size={16} color={color} />
      <Text variant="caption" color={color} isStrong className="flex-1">
        {t(isRefundable ? 'bookings.terms.freeUntil' : lateKey, {
          time: formatDateTime(cancelDeadline),
        })}
      </Text>
    </View>
  );
}
