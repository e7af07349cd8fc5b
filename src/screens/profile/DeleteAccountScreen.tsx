import type { Obligation } from '@/api/generated';
import { useDeleteAccount, useObligations, useProfile } from '@/api/profile';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { askConfirmation } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { PendingScreen } from '@/components/PendingScreen';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { DeletionConsequences } from './components/DeletionConsequences';
import { ObligationRow } from './components/ObligationRow';

const RECORD_SCREENS = { booking: 'Booking', order: 'Order', trip: 'Trip' } as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { isPremium } = useProfile();
  const obligationsQuery = useObligations();
  const deleteAccount = useDeleteAccount();
  const title = t('profile.deletion.title');
  const obligations = obligationsQuery.data?.items;
  if (!obligations) return <PendingScreen title={title} query={obligationsQuery} />;
  // A balance alone does not block: the deletion withdraws it.
  const balance = obligations.find(({ kind }) => kind === 'balance');
  const blockers = obligations.filter((obligation) => obligation !== balance);
  const isBlocked = blockers.length > 0;

  function openObligation({ target, targetId }: Obligation) {
    if (target === 'wallet') navigation.navigate('Wallet');
    else if (target === 'premium') navigation.navigate('Premium');
    else if (targetId && (target === 'booking' || target === 'order' || target === 'trip'))
      navigation.navigate(RECORD_SCREENS[target], { id: targetId });
  }

  async function confirmDeletion() {
    const isConfirmed = await askConfirmation({
      title: t('profile.deletion.confirmTitle'),
      message: t('profile.deletion.confirmMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate({});
  }

  return (
    <Screen
      title={title}
      offlineMessage={t('common.offlineAction')}
      footer={
        <Button
          variant="danger"
          label={t(balance ? 'profile.deletion.enterBankDetails' : 'profile.deletion.action')}
          isLoading={deleteAccount.isPending}
          disabledReason={isBlocked && t('profile.deletion.blockedReason')}
          onPress={balance ? () => navigation.navigate('WithdrawBalance') : confirmDeletion}
        />
      }
    >
      <ScreenScroll onRefresh={obligationsQuery.refetch}>
        {isBlocked ? (
          <Section title={t('profile.deletion.blockedTitle')}>
            <Text color="secondaryText" className="-mt-2">
              {t('profile.deletion.blockedMessage')}
            </Text>
            <RowCard>
              {blockers.map((obligation, index) => (
                <ObligationRow
                  key={index}
                  obligation={obligation}
                  onPress={obligation.target ? () => openObligation(obligation) : undefined}
                />
              ))}
            </RowCard>
          </Section>
        ) : (
          <EmptyState
            illustration="dog"
            title={t('profile.deletion.readyTitle')}
            message={t(`profile.deletion.${balance ? 'balanceMessage' : 'readyMessage'}`)}
          />
        )}
        <DeletionConsequences isPremium={isPremium} balanceMinor={balance?.amountMinor} />
      </ScreenScroll>
    </Screen>
  );
}
