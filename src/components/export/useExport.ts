import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';

import { useApi } from '../../api/ApiContext';
import { unwrap } from '../../api/client';
import type { TransactionFilters } from '../../app/navigation/types';
import { useServices } from '../../services/ServicesContext';
import { showErrorToast } from '../overlays/toast';

/** Downloads the transactions that match the filters as CSV and opens the share sheet. */
export function useExport() {
  const api = useApi();
  const { shareSheet } = useServices();
  return useMutation({
    async mutationFn(filters: TransactionFilters) {
      const content = await unwrap(
        api.GET('/transactions/export', {
          params: { query: filters },
          parseAs: 'blob',
        }),
      );
      await shareSheet.shareFile({
        baseName: `cashvane-${format(new Date(), 'yyyy-MM-dd')}`,
        extension: 'csv',
        mimeType: 'text/csv',
        content,
      });
    },
    onError: showErrorToast,
  });
}
