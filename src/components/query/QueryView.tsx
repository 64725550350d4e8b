import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../state/hooks';
import { useFormat } from '../../utils';
import { Banner } from '../feedback/Banner';
import { ErrorView } from '../feedback/ErrorView';
import { OfflineView } from '../feedback/OfflineView';
import { useReportUpdateTime } from './OfflineNoticeProvider';

interface Props<Data> {
  query: Pick<
    UseQueryResult<Data>,
    'data' | 'dataUpdatedAt' | 'error' | 'isFetching'
  > & {
    refetch(): Promise<unknown>;
  };
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, error or offline state while it has none. */
export function QueryView<Data>({ query, skeleton, children }: Props<Data>) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, error } = query;
  const retryQuery = () => query.refetch();
  useReportUpdateTime(dataUpdatedAt);

  if (data === undefined) {
    if (!isOnline) {
      return <OfflineView />;
    }
    return error ? <ErrorView error={error} onRetry={retryQuery} /> : skeleton;
  }

  return (
    <>
      {error && isOnline && (
        <Banner
          message={t('common.refreshFailed', {
            time: formatTimestamp(dataUpdatedAt),
          })}
          action={{
            label: t('common.actions.retry'),
            onPress: retryQuery,
            isPending: query.isFetching,
          }}
        />
      )}
      {children(data)}
    </>
  );
}
