export const LANGUAGES = ['en', 'zh-Hant', 'zh-Hans'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each name is in its own language, so that it is recognizable from any other. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  'zh-Hant': '繁體中文',
  'zh-Hans': '简体中文',
};

const TRADITIONAL_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function matchLanguage(tag: string): Language | undefined {
  const [primarySubtag, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (primarySubtag === 'en') {
    return 'en';
  }
  if (primarySubtag !== 'zh') {
    return undefined;
  }
  // The script takes precedence over the region: zh-Hans-HK is Simplified.
  if (subtags.includes('hans')) {
    return 'zh-Hans';
  }
  return subtags.some(subtag => TRADITIONAL_SUBTAGS.includes(subtag))
    ? 'zh-Hant'
    : 'zh-Hans';
}

/** Returns the first supported language among the BCP 47 `tags`, which are in order of preference. */
export function resolveLanguage(tags: readonly string[]): Language {
  return tags.map(matchLanguage).find(Boolean) ?? DEFAULT_LANGUAGE;
}
