import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle, ListRow, OptionSheet } from '../../../components';
import { LANGUAGE_NAMES, LANGUAGES, useLanguage } from '../../../i18n';
import { useAppDispatch } from '../../../state/hooks';
import { languageChosen } from '../../../state/preferencesSlice';
import { palette } from '../../../theme';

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
        title={t('profile.language')}
        options={OPTIONS}
        selectedValue={language}
        onSelect={value => dispatch(languageChosen(value))}
      />
    </>
  );
}
