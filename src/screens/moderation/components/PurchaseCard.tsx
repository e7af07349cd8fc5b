import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import type { Purchase } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ProviderCover } from '@/components/ProviderCover';
import { joinFacts } from '@/format/text';

import { formatPurchaseNumber, getAccountName } from '../labels';
import { CASE_PICTURE_SIZE, CaseCard } from './CaseCard';

export function PurchaseCard({ purchase, children }: PropsWithChildren<{ purchase: Purchase }>) {
  const navigation = useNavigation();
  const { payer, provider } = purchase;
  return (
    <CaseCard
      picture={
        provider ? (
          <ProviderCover provider={provider} size={CASE_PICTURE_SIZE} />
        ) : (
          <Avatar person={payer} size={CASE_PICTURE_SIZE} />
        )
      }
      title={purchase.title}
      lines={[
        joinFacts([getAccountName(payer), formatPurchaseNumber(purchase)]),
        provider && provider.name,
      ]}
      amountMinor={purchase.payment.amountMinor}
      onOpen={() => navigation.navigate('ModerationPurchase', { id: purchase.id })}
    >
      {children}
    </CaseCard>
  );
}
