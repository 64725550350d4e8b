import { getErrorCode, type ApiErrorCode } from '../../api/ApiError';
import { getBackoffDelay } from '../../api/backoff';
import { findCategory, getCachedCategories } from '../../api/categories';
import { unwrap, type ApiClient } from '../../api/client';
import { invalidateResources } from '../../api/queryKeys';
import type { Rule } from '../../api/rules';
import { mergeEditsIntoCache } from '../../api/transactionCache';
import { showToast } from '../../components/overlays/toast';
import {
  editRefused,
  editSent,
  selectEdits,
  selectNextUnsentEdit,
  selectUnsentEditCount,
  sentEditsMerged,
  type Edit,
} from '../../state/editQueueSlice';
import { observeStore, type Stop } from '../../state/observeStore';
import { getCategoryName } from '../../utils';
import type { Runtime } from './createRuntime';

/** The codes of an edit that can never apply. Any other failure keeps it in the queue. */
const REFUSAL_CODES = [
  'not_found',
  'category_not_found',
  'invalid_request',
] as const satisfies ApiErrorCode[];

/** Returns the rules that the edit created. */
async function sendEdit(
  api: ApiClient,
  { clientId, updatedAt, transactionIds, changes }: Edit,
  signal: AbortSignal,
): Promise<Rule[]> {
  const body = {
    ...changes,
    client_id: clientId,
    updated_at: new Date(updatedAt).toISOString(),
  };
  const [firstId] = transactionIds;
  const result =
    firstId && transactionIds.length === 1
      ? unwrap(
          api.PATCH('/transactions/{transaction_id}', {
            params: { path: { transaction_id: firstId } },
            body,
            signal,
          }),
        )
      : unwrap(
          api.POST('/transactions/edits', {
            body: { ...body, transaction_ids: transactionIds },
            signal,
          }),
        );
  return (await result).created_rules;
}

function announceRules({ queryClient }: Runtime, rules: Rule[]): void {
  const [rule] = rules;
  if (!rule) {
    return;
  }
  const categories = getCachedCategories(queryClient);
  const category = findCategory(categories, rule.category_id);
  showToast({
    tone: 'success',
    message: t =>
      rules.length === 1 && category
        ? t('categories.rules.created', {
            merchant: rule.merchant_name,
            category: getCategoryName(category, t),
          })
        : t('categories.rules.createdCount', { count: rules.length }),
  });
}

/** Sends `edit` until the server applies or refuses it. */
function startSendingEdit(runtime: Runtime, edit: Edit): Stop {
  const { api, store } = runtime;
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleSuccess(rules: Rule[]): void {
    announceRules(runtime, rules);
    store.dispatch(editSent(edit.updatedAt));
    refreshIfQueueIsEmpty(runtime);
  }

  function handleFailure(error: unknown, failureCount: number): void {
    const refusal = REFUSAL_CODES.find(code => code === getErrorCode(error));
    if (!refusal) {
      timer = setTimeout(
        () => attemptSend(failureCount + 1),
        getBackoffDelay(failureCount),
      );
      return;
    }
    showToast({
      tone: 'error',
      message: t => t(`transactions.editRefused.${refusal}`),
    });
    store.dispatch(editRefused(edit.updatedAt));
    refreshIfQueueIsEmpty(runtime);
  }

  function attemptSend(failureCount: number): void {
    const { signal } = controller;
    sendEdit(api, edit, signal).then(
      rules => signal.aborted || handleSuccess(rules),
      error => signal.aborted || handleFailure(error, failureCount),
    );
  }

  attemptSend(0);
  return () => {
    controller.abort();
    clearTimeout(timer);
  };
}

function refreshIfQueueIsEmpty({ queryClient, store }: Runtime): void {
  if (selectUnsentEditCount(store.getState()) > 0) {
    return;
  }
  mergeEditsIntoCache(queryClient, selectEdits(store.getState()));
  // This also cancels the requests in flight, whose replies may predate the edits.
  void invalidateResources(queryClient, ['transactions', 'rules']);
  store.dispatch(sentEditsMerged());
}

/** Sends the queued edits one at a time, oldest first. */
export function startEditReplay(runtime: Runtime): Stop {
  let stopSending: Stop | undefined;
  const unsubscribe = observeStore(
    runtime.store,
    selectNextUnsentEdit,
    edit => {
      stopSending?.();
      stopSending = edit && startSendingEdit(runtime, edit);
    },
  );
  return () => {
    unsubscribe();
    stopSending?.();
  };
}

/** Writes each change of the queue to storage at once. */
export function startEditPersistence({ persistor, store }: Runtime): Stop {
  return observeStore(store, selectEdits, () => persistor.flush());
}
