import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { t } from '@/i18n';

/** Stands in for an editor whose record is no longer in its list. */
export function MissingRecordScreen({ title }: { title: string }) {
  return (
    <Screen title={title}>
      <ScreenScroll>
        <EmptyState
          illustration="magnifier"
          title={t('common.notFoundTitle')}
          message={t('common.errors.not_found')}
        />
      </ScreenScroll>
    </Screen>
  );
}
