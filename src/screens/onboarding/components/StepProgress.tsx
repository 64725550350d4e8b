import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, MeterBar } from '../../../components';
import { spacing, useTheme } from '../../../theme';

interface Props {
  stepIndex: number;
  stepCount: number;
}

export function StepProgress({ stepIndex, stepCount }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.progress}>
      <MeterBar
        ratio={(stepIndex + 1) / stepCount}
        color={colors.onHeader}
        trackColor={colors.headerControl}
        style={styles.bar}
      />
      <AppText isTabular variant="secondaryStrong" color="onHeader">
        {t('onboarding.progress', { step: stepIndex + 1, total: stepCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  bar: { flex: 1 },
});
