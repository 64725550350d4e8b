import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { listAllAccounts, useAccounts } from '../../api/accounts';
import { useApi } from '../../api/ApiContext';
import {
  previewStatement,
  type PreviewStep,
  type UploadChoices,
} from '../../api/statements';
import { showErrorToast } from '../../components';
import type { PickedDocument } from '../../services/documentPicker';

export interface PreviewPage {
  document: PickedDocument;
  choices: UploadChoices;
  step: PreviewStep;
}

interface PreviewRequest {
  document: PickedDocument;
  choices: UploadChoices;
  /** The pages that stay below the reply's page. */
  previousPages: PreviewPage[];
  /** Keeps the current page on screen while the request runs, and after it fails. */
  isRefresh?: boolean;
}

/**
 * The pages from picking a file to its summary. A mutation sends each request,
 * because a query would write the statement's content to the offline cache.
 */
export function usePreviewFlow() {
  const api = useApi();
  const { data: accountList } = useAccounts();
  const [pages, setPages] = useState<PreviewPage[]>([]);

  async function loadPage({ document, choices }: PreviewRequest) {
    const step = await previewStatement(api, document, choices);
    const hasNoAccounts =
      accountList && listAllAccounts(accountList).length === 0;
    if (step.step !== 'account' || !step.file_account_type || !hasNoAccounts) {
      return { document, choices, step };
    }
    const typedChoices = { ...choices, account_type: step.file_account_type };
    return {
      document,
      choices: typedChoices,
      step: await previewStatement(api, document, typedChoices),
    };
  }

  const mutation = useMutation({ mutationFn: loadPage });
  const isActive = mutation.isPending || mutation.isError;
  const request = isActive ? mutation.variables : undefined;
  const page = pages.at(-1);

  function sendRequest(nextRequest: PreviewRequest) {
    // These callbacks run only for the latest request, and not after `reset`.
    mutation.mutate(nextRequest, {
      onSuccess: nextPage => setPages([...nextRequest.previousPages, nextPage]),
      onError: nextRequest.isRefresh ? showErrorToast : undefined,
    });
  }

  const blockingRequest = request?.isRefresh ? undefined : request;

  return {
    page,
    document: request?.document ?? page?.document,
    isLoading: Boolean(blockingRequest) && mutation.isPending,
    isRefreshing: Boolean(request?.isRefresh) && mutation.isPending,
    error: blockingRequest ? mutation.error : null,
    canGoBack: Boolean(blockingRequest ?? page),

    start(document: PickedDocument, choices: UploadChoices) {
      setPages([]);
      sendRequest({ document, choices, previousPages: [] });
    },
    /** Adds `changes` to the current page's choices and opens the next page. */
    advance(changes: UploadChoices) {
      if (page) {
        const choices = { ...page.choices, ...changes };
        sendRequest({ document: page.document, choices, previousPages: pages });
      }
    },
    /** Replaces the current page with one for the changed choices. */
    refresh(changes: UploadChoices) {
      if (page) {
        sendRequest({
          document: page.document,
          choices: { ...page.choices, ...changes },
          previousPages: pages.slice(0, -1),
          isRefresh: true,
        });
      }
    },
    /** Repeats the request that failed. */
    retry(changes: UploadChoices = {}) {
      if (request) {
        sendRequest({
          ...request,
          choices: { ...request.choices, ...changes },
        });
      }
    },
    goBack() {
      mutation.reset();
      if (!blockingRequest) {
        setPages(pages.slice(0, -1));
      }
    },
  };
}

export type PreviewFlow = ReturnType<typeof usePreviewFlow>;
