import { useState } from 'react';

import type { Account } from '@/api/generated';
import { useAccount } from '@/api/moderation';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Section } from '@/components/Section';
import { formatFullDate } from '@/format/dates';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { AccountCard } from './components/AccountCard';
import { ListingPanel } from './components/ListingPanel';
import { PremiumGrantSheet } from './components/PremiumGrantSheet';
import { PurchaseRow } from './components/RecordRows';
import { getAccountName } from './labels';
import { useDecisionSheet } from './useDecisionSheet';

export function AccountScreen({ route, navigation }: ScreenProps<'ModerationAccount'>) {
  const { id } = route.params;
  const accountQuery = useAccount(id);
  const { openDecision, decisionSheet } = useDecisionSheet();
  const [isGrantOpen, setIsGrantOpen] = useState(false);
  return (
    <Screen title={t('moderation.account.title')} offlineMessage={t('moderation.offline')}>
      <QueryView query={accountQuery}>
        {({ account, allowedAction, balance, listing, recentPurchases }) => (
          <ScreenScroll onRefresh={accountQuery.refetch}>
            <AccountCard account={account} balance={balance} />
            {listing && <ListingPanel listing={listing} openDecision={openDecision} />}
            <RowCard>
              {account.role === 'owner' && !account.deletedAt && (
                <Row
                  icon="star-outline"
                  tone="warning"
                  title={t('moderation.premium.title')}
                  subtitle={describePremium(account)}
                  onPress={() => setIsGrantOpen(true)}
                />
              )}
              <Row
                icon="document-text-outline"
                title={t('moderation.account.history')}
                onPress={() => navigation.navigate('AuditLog', { userId: id })}
              />
            </RowCard>
            {recentPurchases.length > 0 && (
              <Section title={t('moderation.account.recentPurchases')}>
                <RowCard>
                  {recentPurchases.map((purchase) => (
                    <PurchaseRow key={purchase.id} purchase={purchase} />
                  ))}
                </RowCard>
              </Section>
            )}
            {allowedAction && (
              <Button
                label={t(`moderation.decisions.${allowedAction}_account.submit`)}
                variant={allowedAction === 'suspend' ? 'danger' : 'primary'}
                onPress={() =>
                  openDecision({
                    action: `${allowedAction}_account`,
                    id,
                    values: { name: getAccountName(account) },
                  })
                }
              />
            )}
          </ScreenScroll>
        )}
      </QueryView>
      {decisionSheet}
      {isGrantOpen && <PremiumGrantSheet userId={id} onClose={() => setIsGrantOpen(false)} />}
    </Screen>
  );
}

function describePremium({ isPremium, premiumUntil, activeDiscountPercent }: Account): string {
  if (!isPremium || !premiumUntil) return t('moderation.premium.none');
  const date = formatFullDate(premiumUntil);
  return t('moderation.premium.active', { percent: activeDiscountPercent, date });
}
