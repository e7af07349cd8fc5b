import { useState } from 'react';

import { type DecisionRequest, DecisionSheet } from './components/DecisionSheet';

export type OpenDecision = (request: DecisionRequest) => void;

export interface QueueProps {
  openDecision: OpenDecision;
}

/** Keeps the sheet in the screen, so that it outlives a row that a refetch removes. */
export function useDecisionSheet(onDecided?: () => void) {
  const [request, setRequest] = useState<DecisionRequest | null>(null);
  const openDecision: OpenDecision = setRequest;
  return {
    openDecision,
    decisionSheet: request && (
      <DecisionSheet request={request} onDecided={onDecided} onClose={() => setRequest(null)} />
    ),
  };
}
