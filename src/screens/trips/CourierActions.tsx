import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { TripCard, TripView } from '@/api/generated';
import { useTripAction } from '@/api/trips';
import { useIsOnline } from '@/api/useIsOnline';
import { Button, type ButtonProps } from '@/components/Button';
import { ReasonSheet } from '@/components/ReasonSheet';
import { showToast } from '@/components/Toast';
import { formatDateTime } from '@/format/dates';
import { t } from '@/i18n';
import { callPhone, openDirections } from '@/navigation/externalLinks';

import { TripActionButton } from './TripActionButton';
import { getNextStop, listStops } from './tripStops';

const COMMON_FAILURES = ['noAnswer', 'wrongAddress', 'breakdown'] as const;

export function TakeButton({ trip, size }: { trip: TripCard; size?: ButtonProps['size'] }) {
  const isOnline = useIsOnline();
  return (
    <TripActionButton
      trip={trip}
      action="take"
      size={size}
      disabledReason={!isOnline && t('common.offlineAction')}
    />
  );
}

/** Navigate and Call for the next stop of an active trip, and the button that completes the stop. */
export function NextStopActions(view: TripView) {
  const { trip, allowedActions, earliestPickupAt } = view;
  const isOnline = useIsOnline();
  const { kind, point, phone } = getNextStop(view);
  const action = kind === 'pickup' ? 'pick_up' : 'deliver';

  function getDisabledReason(): string | null {
    if (!isOnline) return t('common.offlineAction');
    if (allowedActions.includes(action) || !earliestPickupAt) return null;
    return t('trips.pickupOpens', { time: formatDateTime(earliestPickupAt) });
  }

  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        {point && (
          <Button
            variant="outline"
            size="small"
            icon="navigate-outline"
            className="grow"
            label={t('trips.navigate')}
            onPress={() => openDirections(point)}
          />
        )}
        {phone ? (
          <Button
            variant="outline"
            size="small"
            icon="call-outline"
            className="grow"
            label={t('common.call')}
            onPress={() => callPhone(phone)}
          />
        ) : null}
      </View>
      <TripActionButton
        trip={trip}
        action={action}
        icon="checkmark"
        disabledReason={getDisabledReason()}
      />
    </View>
  );
}

/** Release, and the failure report: the two actions that end an active trip without a delivery. */
export function AbortTripActions(view: TripView) {
  const { trip, contacts, allowedActions } = view;
  const navigation = useNavigation();
  const { mutateAsync: performAction } = useTripAction();
  const [isReporting, setIsReporting] = useState(false);
  const stopKind = getNextStop(view).kind;
  const [pickup] = listStops(trip, contacts);
  const returnPoint = pickup.isDone && pickup.point;
  const failureTitle = t(`trips.failures.${stopKind}.title`);

  async function reportFailure(reason: string): Promise<void> {
    await performAction({ path: { id: trip.id }, body: { action: 'fail', reason } });
    showToast(t('trips.results.fail'));
    navigation.navigate('Tabs', { screen: 'Trips' }, { pop: true });
  }

  return (
    <View className="-my-2 flex-row flex-wrap gap-x-2">
      {allowedActions.includes('release') && (
        <TripActionButton
          trip={trip}
          action="release"
          variant="text"
          size="small"
          className="grow"
        />
      )}
      <Button
        variant="dangerText"
        size="small"
        className="grow"
        label={failureTitle}
        onPress={() => setIsReporting(true)}
      />
      {isReporting && (
        <ReasonSheet
          title={failureTitle}
          message={t(`trips.failures.${stopKind}.message`)}
          label={t('trips.failReason')}
          confirmLabel={t('trips.failConfirm')}
          suggestions={COMMON_FAILURES.map((name) => t(`trips.failReasons.${name}`))}
          isDestructive
          onSubmit={reportFailure}
          onClose={() => setIsReporting(false)}
        >
          {returnPoint && (
            <Button
              variant="outline"
              size="small"
              icon="navigate-outline"
              label={t('trips.navigateToPickup')}
              onPress={() => openDirections(returnPoint)}
            />
          )}
        </ReasonSheet>
      )}
    </View>
  );
}
