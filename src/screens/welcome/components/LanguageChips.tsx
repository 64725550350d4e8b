import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceChip } from '../../../components';
import { LANGUAGE_NAMES, LANGUAGES, useLanguage } from '../../../i18n';
import { useAppDispatch } from '../../../state/hooks';
import { languageChosen } from '../../../state/preferencesSlice';
import { spacing } from '../../../theme';

export function LanguageChips() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();
  return (
    <View
      role="radiogroup"
      aria-label={t('welcome.language')}
      style={styles.chips}
    >
      {LANGUAGES.map(language => (
        <ChoiceChip
          key={language}
          role="radio"
          label={LANGUAGE_NAMES[language]}
          isSelected={language === currentLanguage}
          onPress={() => dispatch(languageChosen(language))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
