import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReviewSnapshot } from '../../api/editOverlay';
import { useReviewQueue } from '../../api/review';
import { useRefresh } from '../../api/useRefresh';
import {
  AppText,
  EmptyView,
  MeterBar,
  Screen,
  ScreenHeader,
  showToast,
  TextButton,
} from '../../components';
import { QueryView } from '../../components/query';
import { useIsOnline } from '../../state/hooks';
import { spacing, useTheme } from '../../theme';
import { useFormat } from '../../utils';
import { ReviewDeck } from './components/ReviewDeck';
import { ReviewSkeleton } from './components/ReviewSkeleton';
import {
  createAcceptConfidentStep,
  createCategorizeStep,
  listAcceptableIds,
} from './reviewEdits';
import { useReviewSession } from './useReviewSession';

function ReviewHeader(props: { remainingCount: number; progress: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  if (props.remainingCount === 0) {
    return <ScreenHeader title={t('review.title')} />;
  }
  return (
    <ScreenHeader
      title={t('review.title')}
      action={
        <AppText isTabular variant="bodyStrong" color="onHeader">
          {t('review.remaining', { total: formatNumber(props.remainingCount) })}
        </AppText>
      }
    >
      <MeterBar
        label={t('review.progress')}
        ratio={props.progress}
        color={colors.onHeader}
        trackColor={colors.headerControl}
      />
    </ScreenHeader>
  );
}

export function ReviewScreen() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const isOnline = useIsOnline();
  const query = useReviewQueue();
  const { currentRow, progress, canUndo, applyStep, undoStep } =
    useReviewSession(query.data);

  const undoButton = (
    <TextButton
      icon="arrow-undo"
      color="textSecondary"
      label={t('review.undo')}
      isDisabled={!canUndo}
      onPress={undoStep}
    />
  );

  function renderAcceptConfidentButton(queue: ReviewSnapshot) {
    const count = listAcceptableIds(queue).length;
    const total = formatNumber(count);
    function acceptConfident() {
      applyStep(createAcceptConfidentStep(queue));
      showToast({
        message: translate => translate('review.accepted', { count, total }),
      });
    }
    return (
      count > 0 && (
        <TextButton
          label={t('review.acceptConfident', { total })}
          onPress={acceptConfident}
          style={styles.acceptConfident}
        />
      )
    );
  }

  function renderWithoutCard({ unreviewedCount }: ReviewSnapshot) {
    if (unreviewedCount > 0 && isOnline) {
      return <ReviewSkeleton />;
    }
    const state = unreviewedCount === 0 ? 'empty' : 'notLoaded';
    return (
      <EmptyView
        icon={state === 'empty' ? 'checkmark-done' : 'cloud-offline'}
        tone={state === 'empty' ? 'positive' : 'neutral'}
        title={t(`review.${state}.title`)}
        message={t(`review.${state}.message`)}
      >
        {canUndo && undoButton}
      </EmptyView>
    );
  }

  return (
    <Screen
      onRefresh={useRefresh(['transactions'])}
      header={
        <ReviewHeader
          remainingCount={query.data?.unreviewedCount ?? 0}
          progress={progress}
        />
      }
    >
      <QueryView query={query} skeleton={<ReviewSkeleton />}>
        {queue =>
          currentRow ? (
            <>
              <ReviewDeck
                transaction={currentRow}
                nextRow={queue.items.find(row => row !== currentRow)}
                remainingCount={queue.unreviewedCount}
                categories={queue.categories}
                onCategorize={(row, categoryId) =>
                  applyStep(createCategorizeStep(row, categoryId))
                }
              />
              <View style={styles.secondaryActions}>
                {undoButton}
                {renderAcceptConfidentButton(queue)}
              </View>
            </>
          ) : (
            renderWithoutCard(queue)
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  secondaryActions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.lg,
    marginTop: -spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  acceptConfident: { flexShrink: 1 },
});
