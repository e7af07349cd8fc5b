import type { Conversation } from '@/api/generated';
import { useProfile } from '@/api/profile';
import { Avatar } from '@/components/Avatar';
import { ProviderCover } from '@/components/ProviderCover';
import { getPersonName } from '@/format/text';

/** Returns the name of the conversation's other participant. */
export function usePeerName({ owner, provider }: Conversation): string {
  return useProfile().id === owner.id ? provider.name : getPersonName(owner);
}

export function PeerPicture({ conversation, size }: { conversation: Conversation; size: number }) {
  return useProfile().id === conversation.owner.id ? (
    <ProviderCover provider={conversation.provider} shape="round" size={size} />
  ) : (
    <Avatar person={conversation.owner} size={size} />
  );
}
