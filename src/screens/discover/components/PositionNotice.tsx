import { getAdapters } from '@/adapters/registry';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { t } from '@/i18n';

import type { PositionFailure } from '../useCurrentPosition';

export function PositionNotice({ failure }: { failure: PositionFailure | null }) {
  if (!failure) return null;
  return (
    <Notice
      icon="location-outline"
      message={t(`location.${failure}`)}
      action={
        failure === 'refused' && (
          <Button
            variant="text"
            size="small"
            label={t('location.settings')}
            onPress={getAdapters().systemSettings.open}
          />
        )
      }
    />
  );
}
