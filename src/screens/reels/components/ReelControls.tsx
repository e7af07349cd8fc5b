import { useState } from 'react';
import { View } from 'react-native';

import type { Reel } from '@/api/generated';
import { useDeleteReel } from '@/api/reels';
import { askConfirmation } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/MenuSheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { formatNumber } from '@/format/numbers';
import { t } from '@/i18n';

import { ReportSheet } from '../../reports/ReportSheet';
import { useBlockUser } from '../../reports/useBlockUser';
import { getAuthorName } from './Author';

interface ReelControlsProps {
  reel: Reel;
  onShowComments: (reelId: string) => void;
}

/** The column of buttons at the side of a reel, and the sheets of its menu. */
export function ReelControls({ reel, onShowComments }: ReelControlsProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReporting, setIsReporting] = useState(false);
  const deleteReel = useDeleteReel();
  const blockUser = useBlockUser();
  const name = getAuthorName(reel);

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('reels.deleteTitle'),
      message: t('reels.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteReel.mutate(
      { path: { id: reel.id } },
      { onSuccess: () => showToast(t('reels.deleted')) },
    );
  };

  return (
    <View className="items-center gap-3 self-end">
      <Touchable
        label={t('reels.commentCount', { count: reel.commentCount })}
        onPress={() => onShowComments(reel.id)}
        className="min-w-11 items-center gap-0.5 rounded-full bg-scrim px-1 pb-2.5 pt-3"
      >
        <Icon name="chatbubble-ellipses" size={24} color="white" />
        <Text variant="caption" isStrong color="white">
          {formatNumber(reel.commentCount)}
        </Text>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        variant="overlay"
        label={t('reels.reelMenu')}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={name}
          onClose={() => setIsMenuOpen(false)}
          options={[
            reel.allowedActions.includes('report') && {
              label: t('reports.report'),
              icon: 'flag-outline',
              onPress: () => setIsReporting(true),
            },
            reel.allowedActions.includes('block') && {
              label: t('reports.block'),
              icon: 'ban-outline',
              isDestructive: true,
              onPress: () => blockUser({ id: reel.author.id, name }),
            },
            reel.allowedActions.includes('delete') && {
              label: t('reels.delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: confirmDeletion,
            },
          ]}
        />
      )}
      {isReporting && (
        <ReportSheet target="reel" targetId={reel.id} onClose={() => setIsReporting(false)} />
      )}
    </View>
  );
}
