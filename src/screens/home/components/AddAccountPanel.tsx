import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText, IconCircle, Panel } from '../../../components';
import { palette, spacing } from '../../../theme';

export function AddAccountPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Panel style={styles.panel}>
      <View style={styles.heading}>
        <IconCircle icon="wallet" color={palette.green} size={40} />
        <AppText role="heading" variant="section" style={styles.title}>
          {t('home.empty.title')}
        </AppText>
      </View>
      <AppText color="textSecondary">{t('home.empty.message')}</AppText>
      <ActionButton
        icon="add"
        label={t('home.empty.action')}
        onPress={() => navigation.navigate('Accounts')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
