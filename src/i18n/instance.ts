import { createInstance, type TFunction } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import { DEFAULT_LANGUAGE, resolveLanguage, type Language } from './languages';
import { en } from './locales/en';
import { zhHans } from './locales/zh-Hans';
import { zhHant } from './locales/zh-Hant';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Text that is translated at render time, so that it follows a language switch. */
export type DeferredText = (t: TFunction) => string;

export const i18n = createInstance({
  resources: {
    en: { translation: en },
    'zh-Hant': { translation: zhHant },
    'zh-Hans': { translation: zhHans },
  },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

i18n.use(initReactI18next).init();

/** Takes effect synchronously, because all catalogs are bundled. */
export function setLanguage(language: Language): void {
  i18n.changeLanguage(language);
}

export function useLanguage(): Language {
  return resolveLanguage([useTranslation().i18n.language]);
}
