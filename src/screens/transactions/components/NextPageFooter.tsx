import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components';
import { useIsOnline } from '../../../state/hooks';
import { spacing, useTheme } from '../../../theme';

export function NextPageFooter() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.footer}>
      {useIsOnline() ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.textSecondary}
        />
      ) : (
        <AppText variant="secondary" color="textSecondary" align="center">
          {t('transactions.moreWhenOnline')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { padding: spacing.lg },
});
