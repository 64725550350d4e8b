export interface Catalog {
  [key: string]: string | Catalog;
}

const PLURAL_SUFFIX = /_(one|other)$/;

function flattenCatalog(catalog: Catalog, prefix = ''): [string, string][] {
  return Object.entries(catalog).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalog(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text: string): string {
  return [...new Set(text.match(/{{.*?}}/g))].sort().join(' ');
}

/** Hermes has no Intl.PluralRules, so i18next selects `_one` or `_other` in every language. */
function listPluralForms(key: string): string[] {
  return ['_one', '_other'].map(suffix => key.replace(PLURAL_SUFFIX, suffix));
}

/**
 * Compares `catalogs` (by language, the first being the reference) with each other and with
 * `usedKeys`, and returns one message per problem.
 */
export function findTranslationProblems(
  catalogs: Record<string, Catalog>,
  usedKeys: ReadonlySet<string>,
): string[] {
  const languages = Object.entries(catalogs).map(([language, catalog]) => ({
    language,
    texts: new Map(flattenCatalog(catalog)),
  }));
  const requiredKeys = new Set(
    languages
      .flatMap(({ texts }) => [...texts.keys()])
      // A key that is used with its suffix, such as an enum member, is not a plural form.
      .flatMap(key => (usedKeys.has(key) ? [key] : listPluralForms(key))),
  );

  const definedKeys = new Set(
    [...requiredKeys].flatMap(key => [key, key.replace(PLURAL_SUFFIX, '')]),
  );

  const problems = [...usedKeys]
    .filter(key => !definedKeys.has(key))
    .map(key => `${key} is missing in every language`);
  for (const key of requiredKeys) {
    if (!usedKeys.has(key) && !usedKeys.has(key.replace(PLURAL_SUFFIX, ''))) {
      problems.push(`${key} is unused`);
    }
    const referenceText = languages[0]?.texts.get(key);
    for (const { language, texts } of languages) {
      const text = texts.get(key);
      if (text === undefined) {
        problems.push(`${key} is missing in ${language}`);
      } else if (text.trim() === '') {
        problems.push(`${key} is empty in ${language}`);
      } else if (
        referenceText &&
        listPlaceholders(text) !== listPlaceholders(referenceText)
      ) {
        problems.push(`${key} has mismatched placeholders in ${language}`);
      }
    }
  }
  return problems;
}
