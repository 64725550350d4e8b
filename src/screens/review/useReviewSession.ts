import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { ReviewSnapshot } from '../../api/editOverlay';
import { useQueueEdit } from '../../api/transactions';
import type { ReviewStep } from './reviewEdits';

/** Tracks the visible card, the progress and the steps that Undo can reverse. */
export function useReviewSession(queue: ReviewSnapshot | undefined) {
  const navigation = useNavigation();
  const queueEdit = useQueueEdit();
  const [steps, setSteps] = useState<ReviewStep[]>([]);
  const [reviewedCount, setReviewedCount] = useState(0);
  const [currentId, setCurrentId] = useState<string>();
  const remainingCount = queue?.unreviewedCount ?? 0;

  // The card stays in place when a sync adds newer rows.
  const currentRow =
    queue?.items.find(row => row.id === currentId) ?? queue?.items[0];
  if (currentRow?.id !== currentId) {
    setCurrentId(currentRow?.id);
  }

  // Other screens can edit the same rows, and Undo would overwrite those edits.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        setSteps([]);
        if (remainingCount === 0) {
          setReviewedCount(0);
        }
      }),
    [navigation, remainingCount],
  );

  function applyStep(step: ReviewStep) {
    queueEdit(step.edit);
    setSteps([...steps, step]);
    setReviewedCount(reviewedCount + step.edit.transactionIds.length);
  }

  function undoStep() {
    const undoEdit = steps.at(-1)?.undoEdit;
    if (undoEdit) {
      queueEdit(undoEdit);
      setSteps(steps.slice(0, -1));
      setReviewedCount(reviewedCount - undoEdit.transactionIds.length);
      setCurrentId(undoEdit.restoredRows?.[0]?.id);
    }
  }

  return {
    currentRow,
    progress: reviewedCount / (reviewedCount + remainingCount || 1),
    canUndo: steps.length > 0,
    applyStep,
    undoStep,
  };
}
