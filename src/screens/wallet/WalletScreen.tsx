import { useNavigation } from '@react-navigation/native';

import { useProfile } from '@/api/profile';
import { useWalletOverview, useWalletTransactions } from '@/api/wallet';
import { EmptyState } from '@/components/EmptyState';
import { PagedList, usePagedItems } from '@/components/PagedList';
import { PendingScreen } from '@/components/PendingScreen';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { t } from '@/i18n';

import { BalanceHeader } from './components/BalanceHeader';
import { TransactionRow } from './components/TransactionRow';
import { WalletSkeleton, WalletSummary } from './components/WalletSummary';

export function WalletScreen() {
  const navigation = useNavigation();
  const overviewQuery = useWalletOverview();
  const transactionsQuery = useWalletTransactions();
  const transactionCount = usePagedItems(transactionsQuery.data).length;
  const earningIcon = useProfile().role === 'courier' ? 'car' : 'paw';
  const overview = overviewQuery.data;
  const refetch = () => Promise.all([overviewQuery.refetch(), transactionsQuery.refetch()]);
  if (!overview) {
    return (
      <PendingScreen
        title={t('wallet.title')}
        query={{ ...overviewQuery, refetch }}
        skeleton={<WalletSkeleton />}
      />
    );
  }

  return (
    <Screen
      title={t('wallet.title')}
      header={
        <BalanceHeader overview={overview} onWithdraw={() => navigation.navigate('Withdraw')} />
      }
    >
      <PagedList
        query={{ ...transactionsQuery, refetch }}
        hasGaps={false}
        header={
          (overview.canWithdraw || transactionCount > 0) && (
            <>
              <WalletSummary overview={overview} />
              {transactionCount > 0 && <Section title={t('wallet.activity')} />}
            </>
          )
        }
        renderItem={(transaction, index) => (
          <TransactionRow
            transaction={transaction}
            earningIcon={earningIcon}
            isFirst={index === 0}
            isLast={index === transactionCount - 1}
          />
        )}
        empty={
          overview.canWithdraw ? (
            <EmptyState
              illustration="purse"
              accent="coin"
              title={t('wallet.noEarningsTitle')}
              message={t('wallet.noEarningsMessage')}
            />
          ) : (
            <EmptyState
              illustration="purse"
              accent="sparkles"
              title={t('wallet.noCreditTitle')}
              message={t('wallet.noCreditMessage')}
              action={{
                label: t('wallet.findCare'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true }),
              }}
            />
          )
        }
      />
    </Screen>
  );
}
