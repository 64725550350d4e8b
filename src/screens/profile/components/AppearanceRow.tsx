import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle, ListRow, OptionSheet } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { appearanceChosen } from '../../../state/preferencesSlice';
import { APPEARANCES, palette } from '../../../theme';

const ICONS = {
  system: { icon: 'phone-portrait', color: palette.gray },
  light: { icon: 'sunny', color: palette.amber },
  dark: { icon: 'moon', color: palette.indigo },
} as const;

export function AppearanceRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('profile.appearance')}
        value={t(`profile.appearances.${appearance}`)}
        leading={<IconCircle icon="contrast" color={palette.amber} />}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('profile.appearance')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`profile.appearances.${value}`),
          leading: <IconCircle {...ICONS[value]} />,
        }))}
        selectedValue={appearance}
        onSelect={value => dispatch(appearanceChosen(value))}
      />
    </>
  );
}
