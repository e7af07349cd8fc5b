import { View } from 'react-native';

import type { OrderDetail } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { IconButton } from '@/components/IconButton';
import { ProviderCover } from '@/components/ProviderCover';
import { Row } from '@/components/Row';
import { getPersonName } from '@/format/text';
import { t } from '@/i18n';
import { callPhone } from '@/navigation/externalLinks';

import { useOpenChat } from '../chat/useOpenChat';

/** The other party of an order, with Message and Call. */
export function OrderContactRow({ detail, isShop }: { detail: OrderDetail; isShop: boolean }) {
  const { openChat, isOpening } = useOpenChat();
  const { owner, provider, district, itemCount } = detail.order;
  const name = isShop ? getPersonName(owner) : provider.name;
  const phone = isShop ? detail.address?.phone : provider.phone;
  return (
    <Row
      leading={
        isShop ? (
          <Avatar person={owner} size={44} />
        ) : (
          <ProviderCover provider={provider} size={44} />
        )
      }
      title={name}
      subtitle={isShop ? district : t('orders.itemCount', { count: itemCount })}
      trailing={
        <View className="flex-row gap-2">
          <IconButton
            icon="chatbubble-outline"
            variant="tinted"
            label={t('common.message')}
            disabled={isOpening}
            onPress={() => openChat(isShop ? { ownerId: owner.id } : { providerId: provider.id })}
          />
          {phone ? (
            <IconButton
              icon="call-outline"
              variant="tinted"
              label={t('trips.callNamed', { name })}
              onPress={() => callPhone(phone)}
            />
          ) : null}
        </View>
      }
    />
  );
}
