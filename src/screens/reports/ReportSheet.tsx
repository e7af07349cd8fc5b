import { useState } from 'react';
import { View } from 'react-native';

import { type ReportReason, type ReportTarget, useCreateReport } from '@/api/reports';
import { useIsOnline } from '@/api/useIsOnline';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

const REASONS: ReportReason[] = [
  'spam',
  'harassment',
  'animal_abuse',
  'inappropriate',
  'misleading',
  'other',
];

interface ReportSheetProps {
  target: ReportTarget;
  targetId: string;
  onClose: () => void;
}

/** Asks for a reason and sends the report. It is open while mounted. */
export function ReportSheet({ target, targetId, onClose }: ReportSheetProps) {
  const [reason, setReason] = useState<ReportReason>();
  const createReport = useCreateReport();
  const isOnline = useIsOnline();

  const sendReport = () => {
    if (!reason) return;
    createReport.mutate(
      { body: { target, targetId, reason } },
      {
        onSuccess: () => {
          showToast(t('reports.sent'));
          onClose();
        },
      },
    );
  };

  return (
    <Sheet title={t(`reports.reportTitles.${target}`)} onClose={onClose}>
      <Text color="secondaryText">{t('reports.anonymous')}</Text>
      <View role="radiogroup" aria-label={t('reports.chooseReason')}>
        {REASONS.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === reason}
            onPress={() => setReason(option)}
            className="min-h-12 flex-row items-center gap-3"
          >
            <Icon
              name={option === reason ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={option === reason ? 'link' : 'placeholder'}
            />
            <Text variant="chat" isStrong={option === reason} className="flex-1">
              {t(`reports.reasons.${option}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <Button
        label={t('reports.send')}
        isLoading={createReport.isPending}
        disabledReason={isOnline ? !reason && t('reports.chooseReason') : t('common.offlineAction')}
        onPress={sendReport}
      />
    </Sheet>
  );
}
