import type { ReactNode } from 'react';

import { QueryFallback, type QueryState } from './QueryView';
import { Screen } from './Screen';
import { ScreenScroll } from './ScreenScroll';

interface PendingScreenProps {
  title: string;
  query: QueryState;
  skeleton?: ReactNode;
}

/** Stands in for a screen whose header or footer needs the data that `query` has not loaded. */
export function PendingScreen({ title, query, skeleton }: PendingScreenProps) {
  return (
    <Screen title={title}>
      <ScreenScroll>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScreenScroll>
    </Screen>
  );
}
