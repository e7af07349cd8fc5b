import { useState } from 'react';

import { useQueueCounts } from '@/api/moderation';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useDebouncedValue } from '@/forms/useDebouncedValue';
import { t } from '@/i18n';

import { LookupResults } from './components/LookupResults';
import { FailedTripQueue, ListingQueue, UnassignedTripQueue } from './components/OperationsQueues';
import { QueueTabs } from './components/QueueTabs';
import { useDecisionSheet } from './useDecisionSheet';

const QUEUE_COMPONENTS = {
  failedTrips: FailedTripQueue,
  unassignedTrips: UnassignedTripQueue,
  listings: ListingQueue,
};
type Queue = keyof typeof QUEUE_COMPONENTS;
const QUEUES = Object.keys(QUEUE_COMPONENTS) as Queue[];

export function OperationsScreen() {
  const [queue, setQueue] = useState<Queue>('failedTrips');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const counts = useQueueCounts();
  const { openDecision, decisionSheet } = useDecisionSheet();
  const SelectedQueue = QUEUE_COMPONENTS[queue];
  return (
    <Screen
      title={t('common.tabs.Operations')}
      offlineMessage={t('moderation.offline')}
      header={
        <>
          <SearchField
            label={t('moderation.lookup.label')}
            placeholder={t('moderation.lookup.placeholder')}
            autoCapitalize="none"
            value={searchText}
            onChange={setSearchText}
          />
          {!query && (
            <QueueTabs queues={QUEUES} counts={counts} value={queue} onChange={setQueue} />
          )}
        </>
      }
    >
      {query ? <LookupResults query={query} /> : <SelectedQueue openDecision={openDecision} />}
      {decisionSheet}
    </Screen>
  );
}
