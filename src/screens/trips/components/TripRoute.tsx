import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

import type { Stop } from '../tripStops';

interface TripRouteProps {
  stops: Stop[];
  /** Replaces the caption above each stop. */
  captions?: Record<Stop['kind'], string>;
}

/** The pickup and the drop-off, joined by a line. */
export function TripRoute({ stops, captions }: TripRouteProps) {
  return (
    <View>
      {stops.map(({ kind, title, detail, note }) => {
        const isPickup = kind === 'pickup';
        return (
          <View key={kind} accessible className="flex-row gap-3">
            <View className="items-center">
              <Icon name={isPickup ? 'radio-button-on' : 'location'} color="link" />
              {isPickup && <View className="my-1 w-0.5 flex-1 rounded-full bg-border" />}
            </View>
            <View className={`flex-1 gap-0.5 pt-0.5 ${isPickup ? 'pb-3' : ''}`}>
              <Text variant="caption" color="secondaryText">
                {captions?.[kind] ?? t(`trips.stops.${kind}`)}
              </Text>
              <Text isStrong>{title}</Text>
              {detail ? <Text color="secondaryText">{detail}</Text> : null}
              {note ? (
                <View className="mt-1 rounded-xl bg-screen px-3 py-2">
                  <Text color="secondaryText">{note}</Text>
                </View>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}
