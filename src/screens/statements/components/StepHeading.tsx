import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components';
import { spacing } from '../../../theme';

interface Props {
  title: string;
  message?: string;
}

export function StepHeading({ title, message }: Props) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="metric">
        {title}
      </AppText>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
