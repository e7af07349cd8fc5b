import { useAuditEntries } from '@/api/moderation';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { AuditEntryCard } from './components/AuditEntryCard';

export function AuditLogScreen({ route, navigation }: ScreenProps<'AuditLog'>) {
  const userId = route.params?.userId;
  const entriesQuery = useAuditEntries(userId);
  return (
    <Screen title={t(userId ? 'moderation.account.history' : 'moderation.audit.title')}>
      <PagedList
        query={entriesQuery}
        skeleton={<ListSkeleton pictureClassName="h-10 w-10" />}
        empty={
          <EmptyState
            illustration="clipboard"
            title={t('moderation.audit.emptyTitle')}
            message={t('moderation.audit.emptyMessage')}
          />
        }
        renderItem={(entry) => {
          const { user } = entry;
          const openAccount =
            user && !userId
              ? () => navigation.navigate('ModerationAccount', { id: user.id })
              : undefined;
          return <AuditEntryCard entry={entry} onPress={openAccount} />;
        }}
      />
    </Screen>
  );
}
