import { useNavigation } from '@react-navigation/native';
import { impactAsync } from 'expo-haptics';

import type { TripCard } from '@/api/generated';
import { useTripAction } from '@/api/trips';
import { Button, type ButtonProps } from '@/components/Button';
import { askConfirmation } from '@/components/Dialog';
import { showErrorToast, showToast } from '@/components/Toast';
import { formatMoney } from '@/format/money';
import { joinLines } from '@/format/text';
import { t } from '@/i18n';

interface TripActionButtonProps extends Omit<ButtonProps, 'label' | 'onPress' | 'isLoading'> {
  trip: TripCard;
  action: 'take' | 'pick_up' | 'deliver' | 'release';
}

/** Applies one courier action. Only `take` can be undone, so the others ask for confirmation. */
export function TripActionButton({ trip, action, ...buttonProps }: TripActionButtonProps) {
  const navigation = useNavigation();
  const { mutateAsync: performAction, isPending } = useTripAction();

  async function confirmAction(): Promise<boolean> {
    if (action === 'take') return true;
    return askConfirmation({
      title: t(`trips.confirmations.${action}.title`),
      message: joinLines([trip.title, t(`trips.confirmations.${action}.message`)]),
      confirmLabel: t(`trips.confirmations.${action}.confirm`),
      isDestructive: action === 'release',
    });
  }

  async function runAction(): Promise<void> {
    if (!(await confirmAction())) return;
    await performAction({ path: { id: trip.id }, body: { action } });
    showToast(t(`trips.results.${action}`, { amount: formatMoney(trip.feeMinor) }));
    void impactAsync();
    if (action === 'take') navigation.navigate('Trip', { id: trip.id });
    else if (action !== 'pick_up') navigation.navigate('Tabs', { screen: 'Trips' }, { pop: true });
  }

  return (
    <Button
      label={t(`trips.actions.${action}`)}
      isLoading={isPending}
      onPress={() => void runAction().catch(showErrorToast)}
      {...buttonProps}
    />
  );
}
