import { View } from 'react-native';

import type { Booking } from '@/api/generated';
import { Button, type ButtonProps } from '@/components/Button';
import { t } from '@/i18n';

import type { BookingActions, UserAction } from '../useBookingActions';

const VARIANTS: Record<UserAction, ButtonProps['variant']> = {
  decline: 'danger',
  accept: 'primary',
  no_show: 'outline',
  complete: 'primary',
  reschedule: 'outline',
  cancel: 'danger',
  cancel_request: 'danger',
  cancel_by_provider: 'danger',
};

/** A provider's answers, which share one row. */
export const MAIN_ACTIONS: UserAction[] = ['decline', 'accept', 'no_show', 'complete'];
/** Changes of plan, each on its own row. */
export const CHANGE_ACTIONS: UserAction[] = [
  'reschedule',
  'cancel',
  'cancel_request',
  'cancel_by_provider',
];

interface BookingActionButtonsProps {
  booking: Booking;
  actions: BookingActions;
  size?: ButtonProps['size'];
  /** Limits the buttons to these actions. */
  candidates?: UserAction[];
}

export function filterAllowedActions(booking: Booking, candidates: UserAction[]): UserAction[] {
  return candidates.filter((action) => booking.allowedActions.includes(action));
}

/** One button for each action that the server allows. */
export function BookingActionButtons({
  booking,
  actions: { requestAction, pendingAction },
  size,
  candidates = [...MAIN_ACTIONS, ...CHANGE_ACTIONS],
}: BookingActionButtonsProps) {
  const allowedActions = filterAllowedActions(booking, candidates);
  if (allowedActions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {allowedActions.map((action) => (
        <Button
          key={action}
          label={t(`bookings.actions.${action}`)}
          variant={VARIANTS[action]}
          size={size}
          isLoading={pendingAction?.bookingId === booking.id && pendingAction.action === action}
          onPress={() => requestAction(booking, action)}
          className={MAIN_ACTIONS.includes(action) ? 'grow basis-2/5' : 'w-full'}
        />
      ))}
    </View>
  );
}
