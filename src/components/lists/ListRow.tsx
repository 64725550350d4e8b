import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacing, useTheme, type ColorName } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TapTarget, type TapTargetProps } from '../ui/TapTarget';

export interface ListRowProps extends Pick<
  TapTargetProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'accessibilityHint'
  | 'style'
  | 'testID'
> {
  title: string;
  subtitle?: string;
  /** Secondary text at the end of the row, such as a setting's current value. */
  value?: string;
  /** An amount in the position of `value`. Unlike `trailing`, it never squeezes `title`. */
  figure?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  titleColor?: ColorName;
  /** Truncates `title` and `subtitle`, which otherwise wrap. */
  numberOfLines?: number;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** Disables the row and shows a spinner instead of the chevron. */
  isPending?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  figure,
  leading,
  trailing,
  titleColor,
  numberOfLines,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  isDisabled = false,
  isPending = false,
  style,
  ...containerProps
}: ListRowProps) {
  const { colors } = useTheme();
  const content = (
    <>
      {leading ? (
        <View style={isDisabled && styles.dimmed}>{leading}</View>
      ) : null}
      <View style={styles.labels}>
        <View style={styles.titleLine}>
          <AppText
            variant="bodyMedium"
            color={isDisabled ? 'textSecondary' : titleColor}
            numberOfLines={numberOfLines}
            style={styles.shrinkable}
          >
            {title}
          </AppText>
          {value ? (
            <AppText color="textSecondary" style={styles.shrinkable}>
              {value}
            </AppText>
          ) : null}
          {figure}
        </View>
        {subtitle ? (
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={numberOfLines}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {isPending && (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      )}
      {hasChevron && !isPending && !isDisabled && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} />
        </View>
      )}
    </>
  );
  return onPress ? (
    <TapTarget
      {...containerProps}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      {content}
    </TapTarget>
  ) : (
    <View {...containerProps} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    // A disabled row dims only its icon, because its subtitle gives the reason.
    opacity: 1,
  },
  dimmed: { opacity: 0.45 },
  labels: { flex: 1 },
  // The value moves below the title when the two do not fit side by side.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
