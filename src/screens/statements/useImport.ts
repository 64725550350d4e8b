import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useApi } from '../../api/ApiContext';
import { isTransientError } from '../../api/ApiError';
import { invalidateResources } from '../../api/queryKeys';
import { importStatement, type ImportFields } from '../../api/statements';
import { showErrorToast, showToast } from '../../components';
import type { PickedDocument } from '../../services/documentPicker';

interface ImportRequest {
  document: PickedDocument;
  fields: ImportFields;
}

/** Sends the import. If the owner leaves the screen meanwhile, a toast gives the result. */
export function useImport() {
  const api = useApi();
  const queryClient = useQueryClient();
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return useMutation({
    mutationFn: ({ document, fields }: ImportRequest) =>
      importStatement(api, document, fields),
    onSuccess({ account_name: name }) {
      if (!isMounted.current) {
        showToast({ message: t => t('statements.done.toast', { name }) });
      }
    },
    onError(error) {
      if (isMounted.current) {
        return;
      }
      if (isTransientError(error)) {
        showToast({
          tone: 'error',
          message: t => t('statements.summary.unconfirmed'),
        });
      } else {
        showErrorToast(error);
      }
    },
    // A request that lost its reply may still have stored the rows.
    onSettled() {
      void invalidateResources(queryClient, ['accounts', 'transactions']);
    },
  });
}

export type ImportMutation = ReturnType<typeof useImport>;
