import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components';
import { spacing } from '../../../theme';

interface Props {
  label: string;
  /** Emphasizes the line as the result of those above it. */
  isResult?: boolean;
  children: ReactNode;
}

/** One line of a calculation: a label and its figure. */
export function FigureLine({ label, isResult = false, children }: Props) {
  return (
    <View accessible style={styles.line}>
      <AppText
        variant={isResult ? 'bodyStrong' : 'body'}
        color={isResult ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
