import { View } from 'react-native';

import type { Service } from '@/api/generated';
import { Button } from '@/components/Button';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { formatDuration } from '@/format/dates';
import { formatPrice } from '@/format/money';
import { isolateLeftToRight, joinFacts } from '@/format/text';
import { t } from '@/i18n';
import { ALL_SPECIES } from '@/theme/illustrations';

interface ServiceRowProps {
  service: Service;
  /** The user's premium discount; 0 without premium. */
  discountPercent: number;
  onBook?: () => void;
}

export function ServiceRow({ service, discountPercent, onBook }: ServiceRowProps) {
  const isStay = service.kind === 'stay';
  const discount = discountPercent > 0 ? isolateLeftToRight(`−${discountPercent}%`) : '';
  return (
    <View className="flex-row items-center gap-3 py-3">
      <View className="flex-1 gap-0.5">
        <Text isStrong>{service.title}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text color="secondaryText">
            {!isStay && `${formatDuration(service.durationMinutes)} · `}
            <Text isStrong color="link">
              {formatPrice(service.priceMinor)}
            </Text>
            {isStay && ` ${t('discover.perNight')}`}
          </Text>
          {service.isPremiumEligible && (
            <Pill
              tone="warning"
              label={
                discount
                  ? t('discover.premiumDiscount', { discount })
                  : t('discover.premiumEligible')
              }
            />
          )}
        </View>
        {service.species.length < ALL_SPECIES.length && (
          <Text variant="caption" color="secondaryText">
            {joinFacts(service.species.map((species) => t(`common.species.${species}`)))}
          </Text>
        )}
      </View>
      {onBook && (
        <Button
          variant="outline"
          size="small"
          label={t('common.book')}
          accessibilityLabel={`${t('common.book')} ${service.title}`}
          onPress={onBook}
        />
      )}
    </View>
  );
}
