import { View } from 'react-native';

import type { ProviderDetail } from '@/api/generated';
import { Text } from '@/components/Text';
import { countDaysFromToday, formatRelativeDateTime, formatTime } from '@/format/dates';
import { t } from '@/i18n';

import { ProviderFacts } from './ProviderFacts';
import { VerifiedMark } from './VerifiedMark';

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
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="title" className="shrink">
          {provider.name}
        </Text>
        {provider.isVerified && <VerifiedMark size={20} />}
      </View>
      <ProviderFacts provider={provider} distanceKm={distanceKm}>
        <Text isStrong color={isOpen ? 'link' : 'secondaryText'}>
          {formatOpeningState(detail)}
        </Text>
      </ProviderFacts>
    </View>
  );
}
