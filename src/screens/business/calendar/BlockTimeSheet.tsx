import { useState } from 'react';

import { useCreateTimeOff } from '@/api/business';
import type { EditResult } from '@/api/generated';
import { useIsOnline } from '@/api/useIsOnline';
import { Button } from '@/components/Button';
import { ChipField } from '@/components/ChipField';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { showErrorToast } from '@/components/Toast';
import { formatDate } from '@/format/dates';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import type { BlockTarget } from './blockTargets';

const REASONS = {
  staff: ['walkIn', 'break', 'prayer'],
  room: ['walkIn', 'cleaning', 'repair'],
} as const;

interface BlockTimeSheetProps {
  target: BlockTarget;
  /** Offers to block the whole business instead of the one staff member. */
  hasColleagues: boolean;
  onBlocked: (result: EditResult) => void;
  onClose: () => void;
}

export function BlockTimeSheet({ target, hasColleagues, onBlocked, onClose }: BlockTimeSheetProps) {
  const { resource, options } = target;
  const isOnline = useIsOnline();
  const createTimeOff = useCreateTimeOff();
  const [optionIndex, setOptionIndex] = useState(0);
  const [resourceId, setResourceId] = useState<string | null>(resource.id);
  const [reason, setReason] = useState<string | null>(null);
  const option = options[optionIndex];
  if (!option) return null;

  const blockTime = () =>
    createTimeOff.mutate(
      { body: { ...option.range, resourceId, reason } },
      { onSuccess: onBlocked, onError: showErrorToast },
    );

  return (
    <Sheet title={t(`calendar.block.titles.${resource.kind}`)} onClose={onClose}>
      <Row
        icon="lock-closed-outline"
        title={option.rangeText}
        subtitle={joinFacts([
          resourceId ? resource.name : t('timeOff.everyone'),
          resource.kind === 'staff' && formatDate(target.date),
        ])}
      />
      <ChipField
        label={t('calendar.block.duration')}
        options={options.map(({ label }, index) => ({ label, value: index }))}
        value={optionIndex}
        onChange={setOptionIndex}
      />
      {hasColleagues && (
        <ChipField
          label={t('timeOff.scope')}
          options={[
            { value: resource.id, label: resource.name },
            { value: null, label: t('timeOff.everyone') },
          ]}
          value={resourceId}
          onChange={setResourceId}
        />
      )}
      <ChipField
        label={t('timeOff.reason')}
        isOptional
        options={REASONS[resource.kind]
          .map((key) => t(`calendar.block.reasons.${key}`))
          .map((label) => ({ label, value: label }))}
        value={reason}
        onChange={(value) => setReason(value === reason ? null : value)}
      />
      <Button
        label={t('calendar.block.confirm')}
        isLoading={createTimeOff.isPending}
        disabledReason={!isOnline && t('common.offlineAction')}
        onPress={blockTime}
      />
    </Sheet>
  );
}
