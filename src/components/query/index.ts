export { useReportUpdateTime } from './OfflineNoticeProvider';
export { QueryView } from './QueryView';
