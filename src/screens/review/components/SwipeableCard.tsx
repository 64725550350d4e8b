import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../../../components';
import {
  createStyles,
  radius,
  shadows,
  spacing,
  TRANSITION_DURATION_MS,
} from '../../../theme';

const ACTIVATION_DISTANCE = 10;
const SWIPE_DISTANCE = 96;
/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.08;
const DEGREES_PER_POINT = 0.04;
const TIMING = { duration: TRANSITION_DURATION_MS };

export type CardPosition = 'next' | 'current' | 'exiting';

interface Props {
  /** Only the current card responds. The next waits below it, and an exiting one slides off above it. */
  position: CardPosition;
  onSwipeRight: () => void;
  onSwipeLeft: () => void;
  children: ReactNode;
}

export function SwipeableCard({
  position,
  onSwipeRight,
  onSwipeLeft,
  children,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCurrent = position === 'current';
  const isExiting = position === 'exiting';
  const exitOffset = useWindowDimensions().width * 1.25;
  const degreesPerPoint = useReducedMotion() ? 0 : DEGREES_PER_POINT;
  const offset = useSharedValue(0);
  // After each release the card returns to the center, unless the release accepted it.
  const [releaseCount, setReleaseCount] = useState(0);

  useEffect(() => {
    offset.set(withTiming(isExiting ? exitOffset : 0, TIMING));
  }, [exitOffset, isExiting, offset, releaseCount]);

  function releaseCard(distance: number) {
    setReleaseCount(count => count + 1);
    if (distance >= SWIPE_DISTANCE) {
      onSwipeRight();
    } else if (distance <= -SWIPE_DISTANCE) {
      onSwipeLeft();
    }
  }

  const pan = Gesture.Pan()
    .withTestId(`${position}-card`)
    .enabled(isCurrent)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      offset.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_SECONDS;
      // A flick back toward the center cancels the swipe instead of reversing it.
      const isSwipe = isCompleted && distance * translationX > 0;
      scheduleOnRN(releaseCard, isSwipe ? distance : 0);
    });

  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get() },
      { rotate: `${offset.get() * degreesPerPoint}deg` },
    ],
  }));
  const acceptHintStyle = useAnimatedStyle(() => ({
    opacity: Math.min(Math.max(offset.get() / SWIPE_DISTANCE, 0), 1),
  }));
  const changeHintStyle = useAnimatedStyle(() => ({
    opacity: Math.min(Math.max(-offset.get() / SWIPE_DISTANCE, 0), 1),
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        aria-hidden={!isCurrent}
        testID={isCurrent ? 'review-card' : undefined}
        style={[styles.card, styles[position], cardStyle]}
      >
        {children}
        <Animated.View
          aria-hidden
          style={[styles.hint, styles.acceptHint, acceptHintStyle]}
        >
          <AppText variant="bodyStrong" color="onPrimary">
            {t('review.accept')}
          </AppText>
        </Animated.View>
        <Animated.View
          aria-hidden
          style={[styles.hint, styles.changeHint, changeHintStyle]}
        >
          <AppText variant="bodyStrong" color="warning">
            {t('review.change')}
          </AppText>
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  next: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  current: { boxShadow: shadows.floating },
  exiting: {
    boxShadow: shadows.floating,
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  hint: {
    position: 'absolute',
    top: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
  acceptHint: { left: spacing.md, backgroundColor: colors.primary },
  changeHint: { right: spacing.md, backgroundColor: colors.warningTint },
}));
