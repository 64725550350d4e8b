import { getLocales } from 'react-native-localize';

import { resolveLanguage, setLanguage, type Language } from '../../i18n';

/** Switches to `language`, or to the device's language if it is null. */
export function applyLanguage(language: Language | null): void {
  setLanguage(
    language ?? resolveLanguage(getLocales().map(locale => locale.languageTag)),
  );
}
