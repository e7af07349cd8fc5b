import { ActivityIndicator, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';
import { useColors } from '@/theme/useColors';

import type { RepliesRow } from './useCommentRows';

/** Stands in for a top-level comment whose replies remain. */
export function RemovedCommentRow({ isDeleted }: { isDeleted: boolean }) {
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <View className="h-9 w-9 items-center justify-center rounded-full bg-neutral-fill">
        <Icon
          name={isDeleted ? 'trash-outline' : 'eye-off-outline'}
          size={16}
          color="secondaryText"
        />
      </View>
      <Text color="secondaryText" className="flex-1">
        {t(isDeleted ? 'reels.commentDeleted' : 'reels.commentHidden')}
      </Text>
    </View>
  );
}

interface RepliesToggleRowProps {
  row: RepliesRow;
  onExpand: (row: RepliesRow) => void;
  onCollapse: (row: RepliesRow) => void;
}

export function RepliesToggleRow({ row, onExpand, onCollapse }: RepliesToggleRowProps) {
  const colors = useColors();
  const { lastPage, remainingCount } = row;
  const isPageMissing = lastPage !== undefined && !lastPage.data;
  const isLoading = isPageMissing && lastPage.isFetching;
  return (
    <View className="min-h-11 flex-row flex-wrap items-center gap-x-5 pe-4 ps-16">
      {isLoading && <ActivityIndicator aria-label={t('common.loading')} color={colors.link} />}
      {!isLoading && remainingCount > 0 && (
        <Touchable onPress={() => onExpand(row)} className="min-h-11 pt-2">
          <Text variant="caption" isStrong color="link">
            {isPageMissing
              ? t('reels.repliesFailed')
              : t('reels.moreReplies', { count: remainingCount })}
          </Text>
        </Touchable>
      )}
      {lastPage?.data && (
        <Touchable onPress={() => onCollapse(row)} className="min-h-11 pt-2">
          <Text variant="caption" isStrong color="secondaryText">
            {t('reels.hideReplies')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
