import type { Reel } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ProviderCover } from '@/components/ProviderCover';
import { getPersonName } from '@/format/text';

/** A user, who appears as their listing when they have one. */
type Authored = Pick<Reel, 'author' | 'provider'>;

export function getAuthorName({ author, provider }: Authored): string {
  return provider?.name ?? getPersonName(author);
}

export function AuthorAvatar({ post, size }: { post: Authored; size: number }) {
  return post.provider ? (
    <ProviderCover provider={post.provider} size={size} shape="round" />
  ) : (
    <Avatar person={post.author} size={size} />
  );
}
