import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { formatMoney } from '@/format/money';
import { t } from '@/i18n';

const CONSEQUENCES = [
  { name: 'signedOut', icon: 'log-out-outline' },
  { name: 'erased', icon: 'trash-outline' },
  { name: 'kept', icon: 'receipt-outline' },
  { name: 'premiumLost', icon: 'ribbon-outline' },
] as const;

interface DeletionConsequencesProps {
  isPremium: boolean;
  balanceMinor: number | undefined;
}

export function DeletionConsequences({ isPremium, balanceMinor }: DeletionConsequencesProps) {
  return (
    <Section title={t('profile.deletion.consequencesTitle')}>
      <RowCard>
        {balanceMinor !== undefined && (
          <Row
            icon="wallet-outline"
            title={t('profile.deletion.paidOut.title', { amount: formatMoney(balanceMinor) })}
            subtitle={t('profile.deletion.paidOut.text')}
          />
        )}
        {CONSEQUENCES.filter(({ name }) => isPremium || name !== 'premiumLost').map(
          ({ name, icon }) => (
            <Row
              key={name}
              icon={icon}
              tone="neutral"
              title={t(`profile.deletion.${name}.title`)}
              subtitle={t(`profile.deletion.${name}.text`)}
            />
          ),
        )}
      </RowCard>
    </Section>
  );
}
