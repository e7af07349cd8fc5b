import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Media, ReportCase } from '@/api/generated';
import { type ReportTarget, useReportCases } from '@/api/reports';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { MenuSheet } from '@/components/MenuSheet';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { DetailSkeleton } from '@/components/Skeleton';
import { getPersonName } from '@/format/text';
import { t } from '@/i18n';

import { MediaViewer } from '../media/MediaViewer';
import { AccountSuspensionSheet } from '../moderation/components/AccountSuspensionSheet';
import { ReportCard } from './components/ReportCard';
import { type PendingResolution, ResolutionSheet } from './components/ResolutionSheet';

const FILTERS = [undefined, 'comment', 'reel', 'review', 'message'] as const;

export function ReportsScreen() {
  const navigation = useNavigation();
  const [target, setTarget] = useState<ReportTarget>();
  const [resolution, setResolution] = useState<PendingResolution>();
  const [menuCase, setMenuCase] = useState<ReportCase>();
  const [suspendedAuthor, setSuspendedAuthor] = useState<ReportCase['author']>();
  const [viewedMedia, setViewedMedia] = useState<Media>();
  const casesQuery = useReportCases(target);

  return (
    <Screen title={t('reports.queue')}>
      <PagedList
        query={casesQuery}
        skeleton={<DetailSkeleton />}
        header={
          <ChipRow>
            {FILTERS.map((filter) => (
              <Chip
                key={filter ?? 'all'}
                label={t(`reports.filters.${filter ?? 'all'}`)}
                isSelected={filter === target}
                onPress={() => setTarget(filter)}
              />
            ))}
          </ChipRow>
        }
        empty={
          <EmptyState
            illustration="shield"
            accent="check"
            title={t('reports.emptyTitle')}
            message={t('reports.emptyMessage')}
          />
        }
        renderItem={(reportCase) => (
          <ReportCard
            reportCase={reportCase}
            onResolve={(action) => setResolution({ caseId: reportCase.id, action })}
            onOpenAuthorMenu={() => setMenuCase(reportCase)}
            onViewMedia={setViewedMedia}
          />
        )}
      />
      {resolution && <ResolutionSheet {...resolution} onClose={() => setResolution(undefined)} />}
      {menuCase && (
        <MenuSheet
          title={getPersonName(menuCase.author)}
          onClose={() => setMenuCase(undefined)}
          options={[
            {
              label: t('reports.openAccount'),
              icon: 'person-outline',
              onPress: () => navigation.navigate('ModerationAccount', { id: menuCase.author.id }),
            },
            !menuCase.isAuthorSuspended && {
              label: t('reports.suspendAccount'),
              icon: 'ban-outline',
              isDestructive: true,
              onPress: () => setSuspendedAuthor(menuCase.author),
            },
          ]}
        />
      )}
      {suspendedAuthor && (
        <AccountSuspensionSheet
          userId={suspendedAuthor.id}
          name={getPersonName(suspendedAuthor)}
          onClose={() => setSuspendedAuthor(undefined)}
        />
      )}
      {viewedMedia && (
        <MediaViewer items={[viewedMedia]} onClose={() => setViewedMedia(undefined)} />
      )}
    </Screen>
  );
}
