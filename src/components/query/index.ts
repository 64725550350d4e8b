export { ActionSheet, type SheetAction } from './ActionSheet';
export { QueryView } from './QueryView';
export { useOfflineReason } from './useOfflineReason';
