import { create } from 'zustand';

import type { Comment } from '@/api/generated';
import { useSession } from '@/stores/session';

interface Draft {
  body: string;
  /** The comment being replied to. */
  parent: Comment | null;
}

export const EMPTY_DRAFT: Draft = { body: '', parent: null };

/** Unsent comments by reel id. They outlive the sheet, so closing it loses no text. */
const useDrafts = create<Record<string, Draft>>(() => ({}));

useSession.subscribe(({ session }) => session === null && useDrafts.setState({}, true));

export function useDraft(reelId: string): Draft {
  return useDrafts((drafts) => drafts[reelId] ?? EMPTY_DRAFT);
}

export function updateDraft(reelId: string, changes: Partial<Draft>): void {
  useDrafts.setState((drafts) => ({ [reelId]: { ...EMPTY_DRAFT, ...drafts[reelId], ...changes } }));
}

/** Removes `sentBody` from the draft, and keeps what was typed after it during the request. */
export function removeSentText(reelId: string, sentBody: string): void {
  const { body } = useDrafts.getState()[reelId] ?? EMPTY_DRAFT;
  updateDraft(reelId, { body: body.replace(sentBody, ''), parent: null });
}
