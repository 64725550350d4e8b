import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactNode,
} from 'react';

import { useIsOnline } from '../../state/hooks';
import { OfflineNotice } from '../feedback/OfflineNotice';
import { ScreenNoticeContext } from '../layout/Screen';

/** Adds a fetch time to the screen's list and returns the function that removes it. */
type RegisterUpdateTime = (updatedAt: number) => () => void;

const UpdateTimeContext = createContext<RegisterUpdateTime | null>(null);

/** Makes the screen's offline notice show `dataUpdatedAt`, which is 0 for a query without data. */
export function useReportUpdateTime(dataUpdatedAt: number): void {
  const registerUpdateTime = useContext(UpdateTimeContext);
  useEffect(
    () => registerUpdateTime?.(dataUpdatedAt),
    [dataUpdatedAt, registerUpdateTime],
  );
}

/** Shows the oldest time that the screen reported, or else the newest in the cache. */
function DatedOfflineNotice({ updateTimes }: { updateTimes: number[] }) {
  const queries = useQueryClient().getQueryCache().getAll();
  const updatedAt =
    updateTimes.length > 0
      ? Math.min(...updateTimes)
      : Math.max(0, ...queries.map(query => query.state.dataUpdatedAt));
  return <OfflineNotice updatedAt={updatedAt || null} />;
}

export function OfflineNoticeProvider({ children }: { children: ReactNode }) {
  const isOnline = useIsOnline();
  const [reports, setReports] = useState<{ updatedAt: number }[]>([]);

  const registerUpdateTime = useCallback((updatedAt: number) => {
    const report = { updatedAt };
    setReports(current => [...current, report]);
    return () =>
      setReports(current => current.filter(other => other !== report));
  }, []);

  const notice = isOnline ? null : (
    <DatedOfflineNotice updateTimes={reports.map(report => report.updatedAt)} />
  );
  return (
    <UpdateTimeContext value={registerUpdateTime}>
      <ScreenNoticeContext value={notice}>{children}</ScreenNoticeContext>
    </UpdateTimeContext>
  );
}
