import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { GradientFill } from '../ui/GradientFill';
import { IconButton } from '../ui/IconButton';

interface Props {
  title?: string;
  /** Adds the back button and centers `title`. */
  onBack?: () => void;
  /** A control at the end of the title row. */
  action?: ReactNode;
  /** Content on the gradient, below the title row. */
  children?: ReactNode;
  /** A card that straddles the lower edge of the gradient. */
  overlappingCard?: ReactNode;
}

const CARD_OVERLAP = 42;

export function ScreenHeader({
  title,
  onBack,
  action,
  children,
  overlappingCard,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View>
      <StatusBar barStyle="light-content" />
      <View
        style={[
          styles.header,
          { paddingTop: insets.top + spacing.xs },
          Boolean(overlappingCard) && styles.headerBehindCard,
        ]}
      >
        <GradientFill />
        {onBack ? (
          <View style={[styles.titleRow, styles.navigationRow]}>
            <IconButton
              icon="chevron-back"
              color="onHeader"
              label={t('common.actions.back')}
              onPress={onBack}
            />
            <AppText
              role="heading"
              variant="metric"
              color="onHeader"
              align="center"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            <View style={styles.action}>{action}</View>
          </View>
        ) : (
          title !== undefined && (
            <View style={styles.titleRow}>
              <AppText
                role="heading"
                variant="title"
                color="onHeader"
                numberOfLines={2}
                style={styles.title}
              >
                {title}
              </AppText>
              {action}
            </View>
          )
        )}
        {children}
      </View>
      {overlappingCard ? (
        <View style={styles.card}>{overlappingCard}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  headerBehindCard: { paddingBottom: CARD_OVERLAP + spacing.sm },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  navigationRow: { marginHorizontal: -spacing.sm },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
  card: { marginTop: -CARD_OVERLAP, paddingHorizontal: spacing.lg },
});
