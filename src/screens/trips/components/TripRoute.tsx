import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

import type { Stop } from '../tripStops';

const STOP_ICONS = { pickup: 'radio-button-on', dropoff: 'location' } as const;

interface TripRouteProps {
  stops: Stop[];
  /** Replaces the caption above each stop. */
  captions?: Record<Stop['kind'], string>;
}

/** The stops of a trip, joined by a line. */
export function TripRoute({ stops, captions }: TripRouteProps) {
  return (
    <View>
      {stops.map(({ kind, isDone, title, detail, note }, index) => {
        const hasNextStop = index < stops.length - 1;
        return (
          <View key={kind} accessible className="flex-row gap-3">
            <View className="items-center">
              <Icon name={isDone ? 'checkmark-circle' : STOP_ICONS[kind]} color="link" />
              {hasNextStop && (
                <View
                  className={`my-1 w-0.5 flex-1 rounded-full ${isDone ? 'bg-link' : 'bg-border'}`}
                />
              )}
            </View>
            <View className={`flex-1 gap-0.5 pt-0.5 ${hasNextStop ? 'pb-3' : ''}`}>
              <Text variant="caption" color="secondaryText">
                {captions?.[kind] ?? t(`trips.stops.${kind}`)}
              </Text>
              <Text isStrong color={isDone ? 'secondaryText' : 'primaryText'}>
                {title}
              </Text>
              {detail ? <Text color="secondaryText">{detail}</Text> : null}
              {note && !isDone ? (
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
