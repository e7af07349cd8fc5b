import { View } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import type { Provider } from '@/api/generated';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { t } from '@/i18n';

export function AddressCard({ provider, onPress }: { provider: Provider; onPress: () => void }) {
  const { map } = getAdapters();
  const { id, name, latitude, longitude, address } = provider;
  return (
    <Card className="overflow-hidden">
      {map.isAvailable && (
        <View className="h-36">
          <map.View
            isStatic
            center={provider}
            radiusKm={0.5}
            pins={[{ id, label: name, latitude, longitude }]}
          />
        </View>
      )}
      <View className="px-3">
        <Row icon="navigate-outline" title={address ?? t('common.directions')} onPress={onPress} />
      </View>
    </Card>
  );
}
