import { resolveLanguage } from './languages';

it.each([
  ['en-GB', 'en'],
  ['zh-TW', 'zh-Hant'],
  ['zh_HK', 'zh-Hant'],
  ['zh-MO', 'zh-Hant'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-SG', 'zh-Hans'],
  ['zh', 'zh-Hans'],
  ['fr-FR', 'en'],
])('resolves the device tag %s to %s', (tag, expected) => {
  expect(resolveLanguage([tag])).toBe(expected);
});

it('takes the first supported language of the device', () => {
  expect(resolveLanguage(['ja-JP', 'zh-TW', 'en-US'])).toBe('zh-Hant');
});
