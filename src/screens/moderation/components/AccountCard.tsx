import { View } from 'react-native';

import type { Account, Balance } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Card, Divider } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { ValueRow } from '@/components/ValueRow';
import { formatFullDate } from '@/format/dates';
import { formatMoney } from '@/format/money';
import { formatIdentifier } from '@/format/text';
import { t } from '@/i18n';
import { callPhone, composeEmail } from '@/navigation/externalLinks';

import { getAccountName } from '../labels';

export function AccountCard({ account, balance }: { account: Account; balance: Balance }) {
  const { role, phone, email } = account;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar person={account} size={64} />
        <View className="flex-1 gap-1">
          <Text role="heading" variant="header">
            {getAccountName(account)}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            {role && <Pill label={t(`moderation.roles.${role}`)} />}
            <AccountStatePill account={account} />
          </View>
          <Text variant="caption" color="secondaryText">
            {t('moderation.account.joined', { date: formatFullDate(account.createdAt) })}
          </Text>
        </View>
      </View>
      <Divider />
      {phone && (
        <Contact identifier={phone} icon="call-outline" label={t('common.call')} open={callPhone} />
      )}
      {email && (
        <Contact
          identifier={email}
          icon="mail-outline"
          label={t('moderation.account.sendEmail')}
          open={composeEmail}
        />
      )}
      {(phone ?? email) && <Divider />}
      <ValueRow
        label={t('moderation.account.walletTotal')}
        value={formatMoney(balance.totalMinor)}
        valueColor="link"
      />
      {balance.withdrawableMinor !== balance.totalMinor && (
        <ValueRow
          label={t('moderation.account.walletAvailable')}
          value={formatMoney(balance.withdrawableMinor)}
        />
      )}
    </Card>
  );
}

/** Renders nothing for an account in good standing. */
export function AccountStatePill({ account }: { account: Account }) {
  if (account.isClosing) return <Pill label={t('moderation.states.closing')} tone="warning" />;
  if (account.deletedAt) return <Pill label={t('moderation.states.deleted')} tone="neutral" />;
  if (account.suspendedAt) return <Pill label={t('moderation.states.suspended')} tone="danger" />;
  const isInvited = account.role === 'courier' && !account.name;
  return isInvited && <Pill label={t('moderation.states.invited')} tone="info" />;
}

interface ContactProps {
  identifier: string;
  icon: IconName;
  label: string;
  open: (identifier: string) => void;
}

function Contact({ identifier, icon, label, open }: ContactProps) {
  return (
    <View className="flex-row items-center gap-3">
      <Text className="flex-1">{formatIdentifier(identifier)}</Text>
      <IconButton variant="tinted" icon={icon} label={label} onPress={() => open(identifier)} />
    </View>
  );
}
