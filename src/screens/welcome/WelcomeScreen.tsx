import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StatusBar, View } from 'react-native';
import type { StackScreenProps } from '../../app/navigation/types';
import { AppText, FormScrollView, useBottomClearance } from '../../components';
import { createStyles, radius, spacing } from '../../theme';
import { EmailForm } from './components/EmailForm';
import { LanguageChips } from './components/LanguageChips';
import { WelcomeHero } from './components/WelcomeHero';

export function WelcomeScreen({ navigation }: StackScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomClearance = useBottomClearance();

  function openCodeEntry(email: string) {
    Keyboard.dismiss();
    navigation.navigate('CodeEntry', { email });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <FormScrollView bounces={false}>
        <WelcomeHero />
        <View style={[styles.form, { paddingBottom: bottomClearance }]}>
          <View style={styles.heading}>
            <AppText role="heading" variant="metric">
              {t('welcome.title')}
            </AppText>
            <AppText color="textSecondary">{t('welcome.subtitle')}</AppText>
          </View>
          <EmailForm onCodeSent={openCodeEntry} />
          <LanguageChips />
        </View>
      </FormScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  form: {
    gap: spacing.md,
    marginTop: -radius.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  heading: { gap: spacing.xs, marginBottom: spacing.xs },
}));
