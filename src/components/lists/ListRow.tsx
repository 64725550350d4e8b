import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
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
  leading?: ReactNode;
  trailing?: ReactNode;
  titleColor?: ColorName;
  /** Truncates `title` and `subtitle`, which otherwise wrap. */
  numberOfLines?: number;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  titleColor,
  numberOfLines,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  isDisabled = false,
  style,
  ...containerProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.labels}>
        <AppText
          variant="bodyMedium"
          color={titleColor}
          numberOfLines={numberOfLines}
        >
          {title}
        </AppText>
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
      {value ? (
        <AppText
          color="textSecondary"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} />
        </View>
      )}
    </>
  );
  return onPress ? (
    <TapTarget
      {...containerProps}
      disabled={isDisabled}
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
  },
  labels: { flex: 1 },
  value: { maxWidth: '45%' },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
