export const useReviewCount = (): number => 0;
