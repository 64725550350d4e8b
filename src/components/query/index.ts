export { ActionSheet, type SheetAction } from './ActionSheet';
export { useReportUpdateTime } from './OfflineNoticeProvider';
export { QueryView } from './QueryView';
export { useOfflineReason } from './useOfflineReason';
