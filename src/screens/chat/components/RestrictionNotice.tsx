import type { ConversationDetail } from '@/api/generated';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { t } from '@/i18n';
import { useUnblockUser } from '@/screens/reports/useBlockUser';

import { usePeerName } from './Peer';

/** Replaces the composer when the user cannot send. */
export function RestrictionNotice({ detail }: { detail: ConversationDetail }) {
  const name = usePeerName(detail.conversation);
  const unblockUser = useUnblockUser();
  if (detail.restriction === 'peer_unavailable') {
    return <Notice tone="neutral" message={t('chat.errors.peer_unavailable')} />;
  }
  return (
    <Notice
      tone="neutral"
      icon="ban-outline"
      message={t(detail.isPeerBlocked ? 'chat.youBlocked' : 'chat.errors.conversation_blocked')}
      action={
        detail.isPeerBlocked && (
          <Button
            size="small"
            variant="text"
            label={t('chat.unblock')}
            onPress={() => unblockUser({ id: detail.peerId, name })}
          />
        )
      }
    />
  );
}
