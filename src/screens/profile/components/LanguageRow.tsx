import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle, ListRow, OptionSheet } from '../../../components';
import { i18n, LANGUAGE_NAMES, LANGUAGES, useLanguage } from '../../../i18n';
import { useAppDispatch } from '../../../state/hooks';
import { languageChosen } from '../../../state/preferencesSlice';
import { palette } from '../../../theme';

// In every language, because a closing sheet keeps its title while the language changes.
const SHEET_TITLE = LANGUAGES.map(language =>
  i18n.t('profile.language', { lng: language }),
).join(' · ');

const OPTIONS = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function LanguageRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('profile.language')}
        value={LANGUAGE_NAMES[language]}
        leading={<IconCircle icon="language" color={palette.cyan} />}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={SHEET_TITLE}
        options={OPTIONS}
        selectedValue={language}
        onSelect={value => dispatch(languageChosen(value))}
      />
    </>
  );
}
