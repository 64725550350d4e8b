import { StyleSheet, View } from 'react-native';
import { AppText, IconCircle, type IconName } from '../../../components';
import { palette, spacing } from '../../../theme';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

export function StepIntroduction({ icon, title, message }: Props) {
  return (
    <View style={styles.introduction}>
      <IconCircle icon={icon} color={palette.green} size={48} />
      <AppText role="heading" aria-live="polite" variant="metric">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.sm },
});
