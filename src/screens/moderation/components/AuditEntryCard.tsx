import { View } from 'react-native';

import type { AuditEntry } from '@/api/generated';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/Row';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tones';
import { formatRelativeDateTime } from '@/format/dates';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { getAccountName } from '../labels';
import { CasePanel } from './CaseCard';

const TILES: Record<AuditEntry['action'], { icon: IconName; tone: Tone }> = {
  confirm_payment: { icon: 'card-outline', tone: 'success' },
  fail_payment: { icon: 'card-outline', tone: 'danger' },
  retry_refund: { icon: 'refresh', tone: 'info' },
  refund_to_wallet: { icon: 'wallet-outline', tone: 'info' },
  claim_withdrawal: { icon: 'lock-closed-outline', tone: 'info' },
  release_withdrawal: { icon: 'lock-open-outline', tone: 'neutral' },
  take_over_withdrawal: { icon: 'swap-horizontal', tone: 'warning' },
  pay_withdrawal: { icon: 'business-outline', tone: 'success' },
  reject_withdrawal: { icon: 'business-outline', tone: 'danger' },
  refund_dispute: { icon: 'arrow-undo-outline', tone: 'info' },
  reject_dispute: { icon: 'chatbox-outline', tone: 'danger' },
  grant_premium: { icon: 'star-outline', tone: 'warning' },
  verify_listing: { icon: 'checkmark-circle-outline', tone: 'success' },
  unverify_listing: { icon: 'remove-circle-outline', tone: 'neutral' },
  suspend_listing: { icon: 'storefront-outline', tone: 'danger' },
  restore_listing: { icon: 'storefront-outline', tone: 'success' },
  suspend_account: { icon: 'ban-outline', tone: 'danger' },
  restore_account: { icon: 'person-outline', tone: 'success' },
  invite_courier: { icon: 'person-add-outline', tone: 'info' },
  assign_trip: { icon: 'car-outline', tone: 'success' },
  cancel_trip: { icon: 'car-outline', tone: 'danger' },
  hide_content: { icon: 'eye-off-outline', tone: 'danger' },
  dismiss_reports: { icon: 'flag-outline', tone: 'neutral' },
};

export function AuditEntryCard({ entry, onPress }: { entry: AuditEntry; onPress?: () => void }) {
  const name = entry.user && getAccountName(entry.user);
  return (
    <Card className="gap-2 p-3" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <IconTile {...TILES[entry.action]} />
        <View className="flex-1 gap-0.5">
          <Text isStrong>{t(`moderation.actions.${entry.action}`)}</Text>
          <Text variant="caption" color="secondaryText">
            {joinFacts([name, entry.summary !== name && entry.summary])}
          </Text>
        </View>
      </View>
      <CasePanel>
        {entry.reason ? <Text>{entry.reason}</Text> : null}
        <Text variant="caption" color="secondaryText">
          {joinFacts([entry.moderatorName, formatRelativeDateTime(entry.createdAt)])}
        </Text>
      </CasePanel>
    </Card>
  );
}
