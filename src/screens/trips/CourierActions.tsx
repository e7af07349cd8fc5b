import { impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { View } from 'react-native';

import type { TripCard, TripActionRequest, TripView } from '@/api/generated';
import { useTripAction } from '@/api/trips';
import { useIsOnline } from '@/api/useIsOnline';
import { Button } from '@/components/Button';
import { askConfirmation } from '@/components/Dialog';
import { ReasonSheet } from '@/components/ReasonSheet';
import { showErrorToast, showToast } from '@/components/Toast';
import { formatDateTime } from '@/format/dates';
import { formatMoney } from '@/format/money';
import { t } from '@/i18n';
import { callPhone, openDirections } from '@/navigation/externalLinks';

import { listStops } from './tripStops';

const COMMON_FAILURES = ['noAnswer', 'wrongAddress', 'breakdown'] as const;

type ImmediateAction = Extract<
  TripActionRequest['action'],
  'take' | 'pick_up' | 'deliver' | 'release'
>;

/** Returns a builder of each action's button props. Deliver and Release ask for confirmation. */
function useActionButtonProps(trip: TripCard) {
  const { mutateAsync: performAction, isPending, variables } = useTripAction();
  const amount = formatMoney(trip.feeMinor);

  async function runAction(action: ImmediateAction): Promise<void> {
    if (action === 'deliver' || action === 'release') {
      const isConfirmed = await askConfirmation({
        title: t(`trips.confirmations.${action}.title`),
        message: t(`trips.confirmations.${action}.message`),
        confirmLabel: t(`trips.confirmations.${action}.confirm`),
        isDestructive: action === 'release',
      });
      if (!isConfirmed) return;
    }
    try {
      await performAction({ path: { id: trip.id }, body: { action } });
      showToast(t(`trips.results.${action}`, { amount }));
      void impactAsync();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (action: ImmediateAction) => ({
    label: t(`trips.actions.${action}`),
    isLoading: isPending && variables.body.action === action,
    onPress: () => void runAction(action),
  });
}

export function TakeButton({ trip }: { trip: TripCard }) {
  const getButtonProps = useActionButtonProps(trip);
  const isOnline = useIsOnline();
  return (
    <Button
      size="small"
      disabledReason={!isOnline && t('common.offlineAction')}
      {...getButtonProps('take')}
    />
  );
}

/** What the courier can do on their active trip. Navigate and Call lead to the next stop. */
export function ActiveTripActions({ trip, contacts, allowedActions, earliestPickupAt }: TripView) {
  const getButtonProps = useActionButtonProps(trip);
  const { mutateAsync: performAction } = useTripAction();
  const [isReporting, setIsReporting] = useState(false);
  const isOnline = useIsOnline();
  const isPickedUp = trip.status === 'picked_up';
  const { point, phone } = listStops(trip, contacts)[isPickedUp ? 1 : 0];
  const nextAction = isPickedUp ? 'deliver' : 'pick_up';

  function getDisabledReason(): string | null {
    if (!isOnline) return t('common.offlineAction');
    if (allowedActions.includes(nextAction) || !earliestPickupAt) return null;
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
            className="flex-1"
            label={t('trips.navigate')}
            onPress={() => openDirections(point)}
          />
        )}
        {phone ? (
          <Button
            variant="outline"
            size="small"
            icon="call-outline"
            className="flex-1"
            label={t('common.call')}
            onPress={() => callPhone(phone)}
          />
        ) : null}
      </View>
      <Button
        icon="checkmark"
        disabledReason={getDisabledReason()}
        {...getButtonProps(nextAction)}
      />
      <View className="-mb-2 flex-row gap-2">
        {allowedActions.includes('release') && (
          <Button variant="text" size="small" className="flex-1" {...getButtonProps('release')} />
        )}
        <Button
          variant="dangerText"
          size="small"
          className="flex-1"
          label={t('trips.actions.fail')}
          onPress={() => setIsReporting(true)}
        />
      </View>
      {isReporting && (
        <ReasonSheet
          title={t('trips.actions.fail')}
          message={t('trips.failMessage')}
          label={t('trips.failReason')}
          confirmLabel={t('trips.failConfirm')}
          suggestions={COMMON_FAILURES.map((name) => t(`trips.failReasons.${name}`))}
          isDestructive
          onSubmit={(reason) =>
            performAction({ path: { id: trip.id }, body: { action: 'fail', reason } }).then(() =>
              showToast(t('trips.results.fail')),
            )
          }
          onClose={() => setIsReporting(false)}
        />
      )}
    </View>
  );
}
