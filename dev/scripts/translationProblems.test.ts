import { findTranslationProblems, type Catalog } from './translationProblems';

function checkCatalogs(en: Catalog, zh: Catalog, usedKeys: string[]) {
  return findTranslationProblems({ en, zh }, new Set(usedKeys));
}

it('accepts matching catalogs whose keys are all used', () => {
  expect(
    checkCatalogs(
      { home: { title: 'Hi {{name}}' } },
      { home: { title: '{{name}} 你好' } },
      ['home.title'],
    ),
  ).toEqual([]);
});

it('reports a key that one language lacks', () => {
  expect(checkCatalogs({ title: 'Home' }, {}, ['title'])).toEqual([
    'title is missing in zh',
  ]);
});

it('reports a used key that no language has', () => {
  expect(checkCatalogs({}, {}, ['title'])).toEqual([
    'title is missing in every language',
  ]);
});

it('reports a blank text', () => {
  expect(checkCatalogs({ title: 'Home' }, { title: ' ' }, ['title'])).toEqual([
    'title is empty in zh',
  ]);
});

it('reports an unused key', () => {
  expect(checkCatalogs({ title: 'Home' }, { title: '首頁' }, [])).toEqual([
    'title is unused',
  ]);
});

it('reports mismatched placeholders', () => {
  expect(
    checkCatalogs({ title: '{{name}}' }, { title: '{{nmae}}' }, ['title']),
  ).toEqual(['title has mismatched placeholders in zh']);
});

it('requires both plural forms in every language', () => {
  expect(
    checkCatalogs(
      { rows_one: '{{count}} row', rows_other: '{{count}} rows' },
      { rows_other: '{{count}} 筆' },
      ['rows'],
    ),
  ).toEqual(['rows_one is missing in zh']);
});
