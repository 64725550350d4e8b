import {
  buildTransaction,
  buildTransactions,
} from '../../dev/jest/transactionFixtures';
import type { Edit, EditRequest } from '../state/editQueueSlice';
import {
  applyEdits,
  applyEditsToReview,
  createRowEdit,
  type ReviewSnapshot,
} from './editOverlay';

const FIRST_ROW = buildTransaction(0);
const ACCEPT = { review_state: 'reviewed' } as const;

function buildEdits(...requests: EditRequest[]): Edit[] {
  return requests.map((request, index) => ({
    ...request,
    clientId: `edit-${index}`,
    updatedAt: index + 1,
  }));
}

/** Lists 3 rows of a queue of 500. */
function buildReview(overrides: Partial<ReviewSnapshot> = {}): ReviewSnapshot {
  const items = buildTransactions(3);
  return {
    items,
    confidentIds: [...items.map(row => row.id), 'unlisted'],
    unreviewedCount: 500,
    editedThrough: 0,
    countedThrough: 0,
    ...overrides,
  };
}

describe('rows', () => {
  it('shows the latest value of each field', () => {
    const edits = buildEdits(
      createRowEdit(FIRST_ROW, { category_id: 'labor' }),
      createRowEdit(FIRST_ROW, { note: 'flyers' }),
      createRowEdit(FIRST_ROW, { category_id: 'marketing' }),
    );
    const { items } = applyEdits(
      { items: [FIRST_ROW], editedThrough: 0 },
      edits,
    );
    expect(items[0]).toMatchObject({
      category_id: 'marketing',
      note: 'flyers',
    });
  });

  it('keeps a later value from another device', () => {
    const edits = buildEdits(createRowEdit(FIRST_ROW, { note: 'mine' }));
    const snapshot = {
      items: [{ ...FIRST_ROW, note: 'later' }],
      editedThrough: 1,
    };
    expect(applyEdits(snapshot, edits).items[0]?.note).toBe('later');
  });

  it.each([
    [0.8, 'food_cost'],
    [0.79, null],
  ])(
    'restores the automatic category at confidence %p',
    (confidence, expected) => {
      const row = buildTransaction(0, {
        category_id: 'labor',
        suggestion_confidence: confidence,
      });
      const edits = buildEdits(
        createRowEdit(row, { restore_automatic_category: true }),
      );
      const { items } = applyEdits({ items: [row], editedThrough: 0 }, edits);
      expect(items[0]?.category_id).toBe(expected);
    },
  );
});

describe('the Review queue', () => {
  it('subtracts a row once when it is both reviewed and made a transfer', () => {
    const edits = buildEdits(
      createRowEdit(FIRST_ROW, ACCEPT),
      createRowEdit({ ...FIRST_ROW, ...ACCEPT }, { is_transfer: true }),
    );
    expect(applyEditsToReview(buildReview(), edits).unreviewedCount).toBe(499);
  });

  it('subtracts a row that is beyond the listed ones', () => {
    const edits = buildEdits(createRowEdit(buildTransaction(400), ACCEPT));
    expect(applyEditsToReview(buildReview(), edits).unreviewedCount).toBe(499);
  });

  it('does not subtract an edit that was already applied to the snapshot', () => {
    const edits = buildEdits(createRowEdit(FIRST_ROW, ACCEPT));
    const mergedQueue = applyEditsToReview(buildReview(), edits);
    expect(applyEditsToReview(mergedQueue, edits).unreviewedCount).toBe(499);
  });

  it('does not subtract a row that another device reviewed first', () => {
    const edits = buildEdits(createRowEdit(buildTransaction(7), ACCEPT));
    const queue = buildReview({ unreviewedCount: 3 });
    expect(applyEditsToReview(queue, edits).unreviewedCount).toBe(3);
  });

  it('puts a restored row back in date order', () => {
    const olderRow = buildTransaction(0, {
      ...ACCEPT,
      id: 'row-z',
      posted_date: '2026-01-01',
    });
    const edits = buildEdits(
      createRowEdit(olderRow, { review_state: 'unreviewed' }),
    );
    const queue = applyEditsToReview(buildReview(), edits);
    expect(queue.items.at(-1)?.id).toBe('row-z');
    expect(queue.unreviewedCount).toBe(501);
  });

  it('counts restored rows that are not loaded', () => {
    const emptyQueue = buildReview({ items: [], unreviewedCount: 0 });
    const edits = buildEdits({
      transactionIds: [FIRST_ROW.id, 'unlisted'],
      changes: { review_state: 'unreviewed' },
      reviewCountChange: 2,
      restoredRows: [FIRST_ROW],
    });
    expect(applyEditsToReview(emptyQueue, edits).unreviewedCount).toBe(2);
  });

  it('stops calling a row confident once its category is changed', () => {
    const edits = buildEdits(
      createRowEdit(FIRST_ROW, { category_id: 'labor' }),
      { transactionIds: ['unlisted'], changes: { category_id: 'labor' } },
    );
    expect(applyEditsToReview(buildReview(), edits).confidentIds).toEqual([
      buildTransaction(1).id,
      buildTransaction(2).id,
    ]);
  });
});
