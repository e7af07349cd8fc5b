import { useState } from 'react';

import { useBuyPremium, useMembership } from '@/api/premium';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { PendingScreen } from '@/components/PendingScreen';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { showErrorToast } from '@/components/Toast';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { PaymentMethodPicker } from '@/screens/payments/PaymentMethodPicker';
import { PaymentStatusCard } from '@/screens/payments/PaymentStatusCard';
import { useCheckout } from '@/screens/payments/useCheckout';

import { BenefitList, OfferCard, PremiumHero, ThankYouCard } from './components/PremiumCards';

export function PremiumScreen({ navigation }: ScreenProps<'Premium'>) {
  const membershipQuery = useMembership();
  const membership = membershipQuery.data;
  const { mutateAsync: buyPremium } = useBuyPremium();
  const checkout = useCheckout(membership?.offer?.priceMinor);
  const [hasJustPaid, setHasJustPaid] = useState(false);
  if (!membership) return <PendingScreen title={t('premium.title')} query={membershipQuery} />;

  const { offer, paymentUnderReview } = membership;
  const isOffered = offer !== null && !paymentUnderReview && !hasJustPaid;
  const payForPeriod = async () => {
    const purchase = await checkout.pay({}, async (body) => ({
      payment: await buyPremium({ body }),
    }));
    setHasJustPaid(purchase?.payment.status === 'succeeded');
  };
  const openDiscover = () => navigation.popTo('Tabs', { screen: 'Discover' });

  return (
    <Screen
      title={t('premium.title')}
      header={<PremiumHero membership={membership} />}
      footer={
        isOffered ? (
          <Button {...checkout.buttonProps} onPress={() => payForPeriod().catch(showErrorToast)} />
        ) : (
          <Button label={t('premium.findServices')} onPress={openDiscover} />
        )
      }
    >
      <ScreenScroll onRefresh={membershipQuery.refetch} className="gap-3 p-4">
        {hasJustPaid && <ThankYouCard />}
        {paymentUnderReview && <PaymentStatusCard payment={paymentUnderReview} />}
        {isOffered && (
          <>
            <OfferCard offer={offer} isExtension={membership.isActive} />
            <PaymentMethodPicker checkout={checkout} />
          </>
        )}
        {!offer && <Notice tone="success" icon="gift-outline" message={t('premium.grantedNote')} />}
        <BenefitList />
      </ScreenScroll>
    </Screen>
  );
}
