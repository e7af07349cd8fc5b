import { useReel } from '@/api/reels';
import type { ScreenProps } from '@/navigation/routes';

import { PendingFeed } from './components/PendingFeed';
import { ReelFeed } from './components/ReelFeed';

/** The target of a comment notification: one reel, with its comments open. */
export function ReelScreen({ route }: ScreenProps<'Reel'>) {
  const query = useReel(route.params.id);
  if (!query.data) return <PendingFeed query={query} />;
  return (
    <ReelFeed
      reels={[query.data]}
      onRefresh={query.refetch}
      initialCommentsReelId={query.data.id}
    />
  );
}
