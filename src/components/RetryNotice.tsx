import { t } from '@/i18n';

import { Button } from './Button';
import { Notice } from './Notice';
import type { QueryState } from './QueryView';

/** Stands in for a section whose own query has no data. Renders nothing unless it has failed. */
export function RetryNotice({ query, message }: { query: QueryState; message: string }) {
  if (!query.error) return null;
  return (
    <Notice
      message={message}
      action={
        <Button
          variant="text"
          size="small"
          label={t('common.retry')}
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      }
    />
  );
}
