import { useReviewQueue } from '../../api/review';

/**
 * Returns how many transactions need review, unsent edits included, or 0 until
 * that is known. It also keeps the Review screen's data cached for offline use.
 */
export function useReviewCount(): number {
  return useReviewQueue().data?.unreviewedCount ?? 0;
}
