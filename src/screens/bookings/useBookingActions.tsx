import { useNavigation } from '@react-navigation/native';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useState } from 'react';

import { usePerformBookingAction } from '@/api/bookings';
import type { Booking, BookingActionRequest } from '@/api/generated';
import { askConfirmation } from '@/components/Dialog';
import { ReasonSheet } from '@/components/ReasonSheet';
import { showErrorToast, showToast } from '@/components/Toast';
import { formatMoney } from '@/format/money';
import { t } from '@/i18n';
import type { bookings } from '@/i18n/en/bookings';

import { RefundChoiceSheet } from './components/RefundChoiceSheet';

/** The actions that an owner or a provider can take. */
export type UserAction = keyof typeof bookings.actions;
export type BookingActions = ReturnType<typeof useBookingActions>;
type ActionOptions = Omit<BookingActionRequest, 'action'>;

const COMMON_REASONS = ['fullyBooked', 'staffAway', 'notSuitable'] as const;

/** Runs a booking's actions, each after its confirmation or reason. Render `sheet` once. */
export function useBookingActions() {
  const navigation = useNavigation();
  const { mutateAsync, isPending, variables } = usePerformBookingAction();
  const [prompt, setPrompt] = useState<{ booking: Booking; action: UserAction } | null>(null);

  async function sendAction(booking: Booking, action: UserAction, options: ActionOptions = {}) {
    await mutateAsync({ path: { id: booking.id }, body: { action, ...options } });
    void notificationAsync(NotificationFeedbackType.Success);
    showToast(t(`bookings.results.${action}`));
  }

  async function requestAction(booking: Booking, action: UserAction): Promise<void> {
    if (action === 'reschedule') return navigation.navigate('Reschedule', { id: booking.id });
    if (needsReason(action) || needsRefundChoice(booking, action)) {
      return setPrompt({ booking, action });
    }
    if (action === 'accept' || (await askConfirmation(buildQuestion(booking, action)))) {
      await sendAction(booking, action).catch(showErrorToast);
    }
  }

  function renderSheet({ booking, action }: NonNullable<typeof prompt>) {
    const closeSheet = () => setPrompt(null);
    if (!needsReason(action)) {
      return (
        <RefundChoiceSheet
          title={t('bookings.confirm.cancelTitle')}
          confirmLabel={t('bookings.confirm.cancelButton')}
          amountMinor={booking.totalMinor}
          onSubmit={(refundToWallet) => sendAction(booking, action, { refundToWallet })}
          onClose={closeSheet}
        />
      );
    }
    const verb = action === 'decline' ? 'decline' : 'cancel';
    return (
      <ReasonSheet
        title={t(`bookings.confirm.${verb}Title`)}
        message={t('bookings.confirm.ownerRefunded')}
        label={t('bookings.confirm.reason')}
        confirmLabel={t(`bookings.confirm.${verb}Button`)}
        suggestions={COMMON_REASONS.map((name) => t(`bookings.confirm.reasons.${name}`))}
        isOptional={action === 'decline'}
        isDestructive
        onSubmit={(reason) => sendAction(booking, action, { reason })}
        onClose={closeSheet}
      />
    );
  }

  return {
    requestAction,
    pendingAction: isPending
      ? { bookingId: variables.path.id, action: variables.body.action }
      : null,
    sheet: prompt && renderSheet(prompt),
  };
}

function needsReason(action: UserAction): boolean {
  return action === 'decline' || action === 'cancel_by_provider';
}

function needsRefundChoice({ payment }: Booking, action: UserAction): boolean {
  const isOwnerCancellation = action === 'cancel' || action === 'cancel_request';
  return isOwnerCancellation && payment.status === 'succeeded' && payment.method === 'card';
}

function buildQuestion(booking: Booking, action: UserAction) {
  if (action === 'complete' || action === 'no_show') {
    const name = action === 'complete' ? 'complete' : 'noShow';
    return {
      title: t(`bookings.confirm.${name}Title`),
      message: t(`bookings.confirm.${name}Message`, { amount: formatMoney(booking.earningMinor) }),
      confirmLabel: t(`bookings.confirm.${name}Button`),
      isDestructive: action === 'no_show',
    };
  }
  return {
    title: t('bookings.confirm.cancelTitle'),
    message:
      booking.payment.status === 'succeeded'
        ? t('bookings.confirm.cancelToWallet', { amount: formatMoney(booking.totalMinor) })
        : t('bookings.confirm.cancelUnpaid'),
    confirmLabel: t('bookings.confirm.cancelButton'),
    cancelLabel: t('bookings.confirm.keep'),
    isDestructive: true,
  };
}
