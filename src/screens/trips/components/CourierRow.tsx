import { View } from 'react-native';

import type { TripView } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { getPersonName } from '@/format/text';
import { t } from '@/i18n';
import { callPhone } from '@/navigation/externalLinks';

/** The courier and what they are doing, with Call while the trip is active. */
export function CourierRow({ view, onPress }: { view: TripView; onPress?: () => void }) {
  const { courier, status } = view.trip;
  const phone = view.contacts?.courierPhone;
  const title = courier ? getPersonName(courier) : t(`trips.statuses.${status}`);
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Row
          icon={courier ? undefined : 'bicycle-outline'}
          tone="info"
          leading={courier && <Avatar person={courier} size={44} />}
          title={title}
          subtitle={t(`trips.progress.${status}`)}
          onPress={onPress}
        />
      </View>
      {phone ? (
        <IconButton
          icon="call"
          variant="primary"
          label={t('trips.callNamed', { name: title })}
          onPress={() => callPhone(phone)}
        />
      ) : null}
    </View>
  );
}
