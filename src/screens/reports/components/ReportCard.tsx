import { View } from 'react-native';

import type { Media, ReportCase } from '@/api/generated';
import type { ResolutionAction } from '@/api/reports';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { formatElapsedTime } from '@/format/dates';
import { getPersonName, joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { ReportedContentView } from './ReportedContentView';

interface ReportCardProps {
  reportCase: ReportCase;
  onResolve: (action: ResolutionAction) => void;
  onOpenAuthorMenu: () => void;
  onViewMedia: (media: Media) => void;
}

export function ReportCard({
  reportCase,
  onResolve,
  onOpenAuthorMenu,
  onViewMedia,
}: ReportCardProps) {
  const { author, content, reasons } = reportCase;
  const name = getPersonName(author);
  const reportCount = reasons.reduce((total, { count }) => total + count, 0);
  return (
    <View role="article" aria-label={name}>
      <Card>
        <View className="flex-row items-center gap-3">
          <Avatar person={author} />
          <View className="flex-1">
            <Text isStrong numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="secondaryText">
              {joinFacts([
                t(`reports.targets.${reportCase.target}`),
                t('reports.reportCount', { count: reportCount }),
                formatElapsedTime(reportCase.createdAt),
              ])}
            </Text>
          </View>
          <IconButton
            icon="ellipsis-horizontal"
            label={t('reports.authorMenu', { name })}
            onPress={onOpenAuthorMenu}
            className="-me-2"
          />
        </View>
        <ReportedContentView content={content} onViewMedia={onViewMedia} />
        <View className="flex-row flex-wrap gap-2">
          {content.isHidden && (
            <Pill tone="warning" icon="eye-off" label={t('reports.autoHidden')} />
          )}
          {content.isDeleted && (
            <Pill tone="neutral" icon="trash" label={t('reports.deletedByAuthor')} />
          )}
          {reportCase.isAuthorSuspended && (
            <Pill tone="neutral" icon="ban" label={t('reports.authorSuspended')} />
          )}
          {reasons.map(({ reason, count }) => (
            <Pill
              key={reason}
              tone="danger"
              icon="flag"
              label={joinFacts([t(`reports.reasons.${reason}`), count > 1 && String(count)])}
            />
          ))}
        </View>
        <View className="flex-row gap-3">
          <Button
            variant="outline"
            size="small"
            label={t('reports.dismiss.action')}
            onPress={() => onResolve('dismiss')}
            className="flex-1"
          />
          <Button
            variant="danger"
            size="small"
            label={t('reports.hide.action')}
            onPress={() => onResolve('hide')}
            className="flex-1"
          />
        </View>
      </Card>
    </View>
  );
}
