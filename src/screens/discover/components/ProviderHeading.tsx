import { View } from 'react-native';

import type { ProviderDetail } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { countDaysFromToday, formatRelativeDateTime, formatTime } from '@/format/dates';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { ProviderFacts } from './ProviderFacts';

const NO_BREAK_SPACE = '\u00a0';

function formatOpeningState({ isOpen, nextChangeAt }: ProviderDetail): string {
  if (!nextChangeAt) return t(isOpen ? 'discover.openAllDay' : 'discover.closed');
  if (isOpen) return t('discover.openUntil', { time: formatTime(nextChangeAt) });
  const isToday = countDaysFromToday(nextChangeAt) === 0;
  return t('discover.opensAt', {
    time: isToday ? formatTime(nextChangeAt) : formatRelativeDateTime(nextChangeAt),
  });
}

export function ProviderHeading({
  detail,
  distanceKm,
}: {
  detail: ProviderDetail;
  distanceKm?: number;
}) {
  const { provider, isOpen } = detail;
  return (
    <View className="gap-1">
      <Text
        role="heading"
        variant="title"
        aria-label={joinFacts([provider.name, provider.isVerified && t('discover.verified')])}
      >
        {provider.name}
        {provider.isVerified && (
          <>
            {NO_BREAK_SPACE}
            <Icon name="checkmark-circle" color="link" size={20} />
          </>
        )}
      </Text>
      <ProviderFacts provider={provider} distanceKm={distanceKm}>
        <Text isStrong color={isOpen ? 'link' : 'secondaryText'}>
          {formatOpeningState(detail)}
        </Text>
      </ProviderFacts>
    </View>
  );
}
