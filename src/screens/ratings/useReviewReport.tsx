import { useState } from 'react';

import { ReportSheet } from '@/screens/reports/ReportSheet';

/** One report sheet for a list of reviews. Render `reportSheet` once. */
export function useReviewReport() {
  const [reviewId, setReviewId] = useState<string | null>(null);
  return {
    reportReview: setReviewId,
    reportSheet: reviewId && (
      <ReportSheet target="review" targetId={reviewId} onClose={() => setReviewId(null)} />
    ),
  };
}
