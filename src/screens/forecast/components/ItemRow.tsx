import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AmountText,
  AppText,
  IconCircle,
  TapTarget,
  useIsNarrow,
} from '../../../components';
import { palette, spacing, type ColorName } from '../../../theme';

const ITEM_ICONS = {
  bill: { icon: 'repeat', color: palette.violet },
  income: { icon: 'arrow-down', color: palette.green },
  card: { icon: 'card', color: palette.indigo },
  pending: { icon: 'time', color: palette.amber },
  dismissed: { icon: 'eye-off', color: palette.gray },
} as const;

interface Props {
  icon: keyof typeof ITEM_ICONS;
  name: string;
  subtitle: string;
  amount: string;
  currency: string;
  precision?: 'exact' | 'whole';
  /** Secondary text below the amount. */
  caption?: string;
  captionColor?: ColorName;
  badge?: ReactNode;
  onPress?: () => void;
}

/** The row of an upcoming or recurring item. */
export function ItemRow({
  icon,
  name,
  subtitle,
  amount,
  currency,
  precision,
  caption,
  captionColor = 'textSecondary',
  badge,
  onPress,
}: Props) {
  const isNarrow = useIsNarrow();
  const content = (
    <>
      {!isNarrow && <IconCircle {...ITEM_ICONS[icon]} size={36} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText
            variant="bodyMedium"
            numberOfLines={isNarrow ? 3 : 2}
            style={styles.name}
          >
            {name}
          </AppText>
          <AmountText
            isSigned
            amount={amount}
            currency={currency}
            precision={precision}
            style={styles.figure}
          />
        </View>
        <View style={styles.line}>
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
          {caption ? (
            <AppText
              isTabular
              variant="secondary"
              color={captionColor}
              style={styles.figure}
            >
              {caption}
            </AppText>
          ) : null}
        </View>
        {badge ? <View style={styles.badge}>{badge}</View> : null}
      </View>
    </>
  );
  return onPress ? (
    <TapTarget onPress={() => onPress()} style={styles.row}>
      {content}
    </TapTarget>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  figure: { marginLeft: 'auto' },
  // A figure that leaves the name less than flexBasis wraps onto its own line.
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
  badge: { alignItems: 'flex-start', marginTop: spacing.xs },
});
