import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import type { ReportRequest } from './generated';
import {
  createReportMutation,
  dismissReportsMutation,
  hideReportedContentMutation,
  listReportCasesInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { PAGING_OPTIONS } from './queryClient';

export type ReportTarget = ReportRequest['target'];
export type ReportReason = ReportRequest['reason'];
export type ResolutionAction = 'hide' | 'dismiss';

export function useCreateReport() {
  // A report can auto-hide a comment.
  return useMutation({ ...createReportMutation(), meta: { invalidates: ['comments'] } });
}

export function useReportCases(target?: ReportTarget) {
  return useInfiniteQuery({
    ...listReportCasesInfiniteOptions({ query: { target } }),
    ...PAGING_OPTIONS,
  });
}

export function useResolveReports(action: ResolutionAction) {
  return useMutation({
    ...(action === 'hide' ? hideReportedContentMutation() : dismissReportsMutation()),
    meta: { invalidates: ['reports', 'moderation'], handlesError: true },
  });
}
