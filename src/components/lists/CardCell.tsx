import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { Divider } from '../ui/Divider';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card in a virtualized list, where RowGroup cannot enclose the rows. */
export function CardCell({ isFirst, isLast, children }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cell: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
