/** Builds the edits of the Review screen, each with the edit that undoes it. */

import {
  createRowEdit,
  hasConfidentCategory,
  type ReviewSnapshot,
  type Transaction,
} from '../../api/editOverlay';
import { limits } from '../../api/limits';
import type {
  EditRequest,
  TransactionChanges,
} from '../../state/editQueueSlice';

export interface ReviewStep {
  edit: EditRequest;
  undoEdit: EditRequest;
}

const RESTORE_AUTOMATIC: TransactionChanges = {
  review_state: 'unreviewed',
  restore_automatic_category: true,
};

/** Returns whether the owner chose the row's category before it was reviewed. */
export function hasOwnerCategory(transaction: Transaction): boolean {
  return transaction.category_id !== null && !hasConfidentCategory(transaction);
}

export function createCategorizeStep(
  transaction: Transaction,
  categoryId: string,
): ReviewStep {
  return {
    edit: createRowEdit(transaction, {
      category_id: categoryId,
      review_state: 'reviewed',
    }),
    undoEdit: {
      transactionIds: [transaction.id],
      changes: hasOwnerCategory(transaction)
        ? { review_state: 'unreviewed', category_id: transaction.category_id }
        : RESTORE_AUTOMATIC,
      reviewCountChange: 1,
      restoredRows: [transaction],
    },
  };
}

export function listAcceptableIds({ confidentIds }: ReviewSnapshot): string[] {
  const { maxItems } = limits.BulkTransactionEdit.transaction_ids;
  return confidentIds.slice(0, maxItems);
}

export function createAcceptConfidentStep(queue: ReviewSnapshot): ReviewStep {
  const transactionIds = listAcceptableIds(queue);
  return {
    edit: {
      transactionIds,
      changes: { review_state: 'reviewed' },
      reviewCountChange: -transactionIds.length,
    },
    undoEdit: {
      transactionIds,
      changes: RESTORE_AUTOMATIC,
      reviewCountChange: transactionIds.length,
      restoredRows: queue.items.filter(row => transactionIds.includes(row.id)),
    },
  };
}
