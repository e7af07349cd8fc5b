import { useBlocks } from '@/api/blocks';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { formatFullDate } from '@/format/dates';
import { t } from '@/i18n';

import { AuthorAvatar, getAuthorName } from '../reels/components/Author';
import { useUnblockUser } from './useBlockUser';

export function BlockedUsersScreen() {
  const blocksQuery = useBlocks();
  const unblockUser = useUnblockUser();
  return (
    <Screen title={t('reports.blockedUsers')}>
      <PagedList
        query={blocksQuery}
        skeleton={<ListSkeleton count={3} pictureClassName="h-11 w-11 !rounded-full" />}
        empty={
          <EmptyState
            illustration="shield"
            accent="paws"
            title={t('reports.noBlocksTitle')}
            message={t('reports.noBlocksMessage')}
          />
        }
        renderItem={({ user, provider, createdAt }) => {
          const name = getAuthorName({ author: user, provider });
          return (
            <Card className="px-3">
              <Row
                leading={<AuthorAvatar post={{ author: user, provider }} size={44} />}
                title={name}
                subtitle={t('reports.blockedSince', { date: formatFullDate(createdAt) })}
                trailing={
                  <Button
                    variant="text"
                    size="small"
                    label={t('reports.unblock')}
                    accessibilityLabel={t('reports.unblockUser', { name })}
                    onPress={() => unblockUser({ id: user.id, name })}
                  />
                }
              />
            </Card>
          );
        }}
      />
    </Screen>
  );
}
