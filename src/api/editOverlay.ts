/** Applies the owner's edits to server replies that predate them. */

import type {
  Edit,
  EditRequest,
  TransactionChanges,
} from '../state/editQueueSlice';
import type { components } from './schema';

export type Transaction = components['schemas']['TransactionResponse'];

export interface RowSnapshot {
  items: Transaction[];
  /** The `updatedAt` of the last edit that `items` is known to include. */
  editedThrough: number;
}

export interface ReviewSnapshot extends RowSnapshot {
  unreviewedCount: number;
  /** The `updatedAt` of the last edit that `unreviewedCount` may include. */
  countedThrough: number;
  confidentIds: string[];
}

/** The confidence from which the server makes a suggestion the row's category. */
const CONFIDENCE_THRESHOLD = 0.8;

export function needsReview(transaction: Transaction): boolean {
  return transaction.review_state === 'unreviewed' && !transaction.is_transfer;
}

export function getAutomaticCategoryId(
  transaction: Transaction,
): string | null {
  return (transaction.suggestion_confidence ?? 0) >= CONFIDENCE_THRESHOLD
    ? transaction.suggested_category_id
    : null;
}

export function hasConfidentCategory(transaction: Transaction): boolean {
  return (
    transaction.category_id !== null &&
    transaction.category_id === getAutomaticCategoryId(transaction)
  );
}

export function applyChanges(
  transaction: Transaction,
  { restore_automatic_category, ...fields }: TransactionChanges,
): Transaction {
  const changedRow = { ...transaction, ...fields };
  return restore_automatic_category
    ? { ...changedRow, category_id: getAutomaticCategoryId(transaction) }
    : changedRow;
}

/** Describes an edit of `transaction`, as displayed, with its effect on the Review queue. */
export function createRowEdit(
  transaction: Transaction,
  changes: TransactionChanges,
): EditRequest {
  const changedRow = applyChanges(transaction, changes);
  const reviewCountChange =
    Number(needsReview(changedRow)) - Number(needsReview(transaction));
  return {
    transactionIds: [transaction.id],
    changes,
    reviewCountChange,
    restoredRows: reviewCountChange > 0 ? [changedRow] : [],
  };
}

function listEditsAfter(edits: readonly Edit[], updatedAt: number): Edit[] {
  return edits.filter(edit => edit.updatedAt > updatedAt);
}

function applyEditsToRows(
  rows: readonly Transaction[],
  edits: readonly Edit[],
): Transaction[] {
  const rowsById = new Map(rows.map(row => [row.id, row]));
  for (const { transactionIds, changes } of edits) {
    for (const id of transactionIds) {
      const row = rowsById.get(id);
      if (row) {
        rowsById.set(id, applyChanges(row, changes));
      }
    }
  }
  return [...rowsById.values()];
}

export function applyEdits<Snapshot extends RowSnapshot>(
  snapshot: Snapshot,
  edits: readonly Edit[],
): Snapshot {
  const newEdits = listEditsAfter(edits, snapshot.editedThrough);
  const lastEdit = newEdits.at(-1);
  if (!lastEdit) {
    return snapshot;
  }
  return {
    ...snapshot,
    items: applyEditsToRows(snapshot.items, newEdits),
    editedThrough: lastEdit.updatedAt,
  };
}

/** The server's order: by date, then by id, both descending. */
function compareNewestFirst(first: Transaction, second: Transaction): number {
  return first.posted_date + first.id < second.posted_date + second.id ? 1 : -1;
}

function affectsReview({ changes }: Edit): boolean {
  return ['category_id', 'review_state', 'is_transfer'].some(
    field => field in changes,
  );
}

function countUnreviewedRows(
  snapshot: ReviewSnapshot,
  edits: readonly Edit[],
  listedRowCount: number,
): number {
  const count = listEditsAfter(edits, snapshot.countedThrough).reduce(
    (sum, edit) => sum + (edit.reviewCountChange ?? 0),
    snapshot.unreviewedCount,
  );
  const isFullyListed =
    snapshot.items.length === snapshot.unreviewedCount &&
    // Undoing a bulk edit can restore more rows than the app has loaded.
    listEditsAfter(edits, snapshot.editedThrough).every(
      ({ reviewCountChange = 0, restoredRows = [] }) =>
        reviewCountChange <= restoredRows.length,
    );
  return isFullyListed ? listedRowCount : Math.max(count, listedRowCount);
}

export function applyEditsToReview(
  snapshot: ReviewSnapshot,
  edits: readonly Edit[],
): ReviewSnapshot {
  const newEdits = listEditsAfter(edits, snapshot.editedThrough);
  const lastEdit = newEdits.at(-1);
  if (!lastEdit) {
    return snapshot;
  }
  const restoredRows = newEdits.flatMap(edit => edit.restoredRows ?? []);
  // For an id in both lists, the server's row comes last and is kept.
  const items = applyEditsToRows([...restoredRows, ...snapshot.items], newEdits)
    .filter(needsReview)
    .sort(compareNewestFirst);
  const editedIds = new Set(
    newEdits.filter(affectsReview).flatMap(edit => edit.transactionIds),
  );
  const confidentIds = new Set([
    ...items.filter(hasConfidentCategory).map(row => row.id),
    ...snapshot.confidentIds.filter(id => !editedIds.has(id)),
  ]);
  return {
    items,
    confidentIds: [...confidentIds],
    unreviewedCount: countUnreviewedRows(snapshot, edits, items.length),
    editedThrough: lastEdit.updatedAt,
    countedThrough: Math.max(snapshot.countedThrough, lastEdit.updatedAt),
  };
}
