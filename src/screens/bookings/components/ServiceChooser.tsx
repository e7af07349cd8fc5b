import { useState } from 'react';
import { View } from 'react-native';

import type { ProviderDetail, Service } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChoiceCard } from '@/components/ChoiceCard';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatDuration } from '@/format/dates';
import { formatPrice } from '@/format/money';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { getStaffLabel, listStaffChoices, StaffChooser } from './StaffChooser';

interface ServiceChooserProps {
  listing: ProviderDetail;
  service: Service;
  resourceId: string | null;
  onServiceChange: (service: Service) => void;
  onResourceChange: (resourceId: string | null) => void;
}

/** The chosen service and staff member. Change opens a sheet with both choices. */
export function ServiceChooser({
  listing,
  service,
  resourceId,
  onServiceChange,
  onResourceChange,
}: ServiceChooserProps) {
  const [isOpen, setIsOpen] = useState(false);
  const hasStaffChoice = listStaffChoices(listing, service.kind).length > 0;
  return (
    <Card className="flex-row items-center gap-3 px-4 py-3">
      <View className="flex-1">
        <Text variant="cardTitle">{service.title}</Text>
        <Text variant="caption" color="secondaryText">
          {joinFacts([
            listing.provider.name,
            service.kind === 'stay'
              ? formatNightlyPrice(service)
              : formatDuration(service.durationMinutes),
            hasStaffChoice && getStaffLabel(listing, resourceId),
          ])}
        </Text>
      </View>
      {(listing.services.length > 1 || hasStaffChoice) && (
        <Button
          variant="text"
          size="small"
          label={t('common.change')}
          accessibilityLabel={t('bookings.form.changeService')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet title={t('bookings.form.service')} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={t('bookings.form.service')} className="gap-2">
            {listing.services.map((option) => (
              <ChoiceCard
                key={option.id}
                title={option.title}
                description={describeService(option)}
                isSelected={option.id === service.id}
                onPress={() => onServiceChange(option)}
              />
            ))}
          </View>
          <StaffChooser
            listing={listing}
            kind={service.kind}
            value={resourceId}
            onChange={onResourceChange}
          />
          <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </Card>
  );
}

function formatNightlyPrice(service: Service): string {
  return t('bookings.form.perNight', { price: formatPrice(service.priceMinor) });
}

function describeService(service: Service): string {
  return service.kind === 'stay'
    ? formatNightlyPrice(service)
    : joinFacts([formatDuration(service.durationMinutes), formatPrice(service.priceMinor)]);
}
