import { formatMoney, parseAmountInput } from './money';

describe('formatMoney', () => {
  it('groups thousands and keeps both fraction digits', () => {
    expect(formatMoney('999999999.9', 'USD', 'en')).toBe('$999,999,999.90');
  });

  it('writes the minus sign before the symbol', () => {
    expect(formatMoney('-1284.50', 'USD', 'en')).toBe('−$1,284.50');
  });

  it('adds a plus sign on request', () => {
    expect(formatMoney('3106.42', 'USD', 'en', { sign: 'always' })).toBe(
      '+$3,106.42',
    );
  });

  it('shows no sign for an amount that rounds to zero', () => {
    expect(formatMoney('-0.004', 'USD', 'en', { sign: 'always' })).toBe(
      '$0.00',
    );
  });

  it('rounds in decimal, where a float would round down', () => {
    expect(formatMoney('1.005', 'USD', 'en')).toBe('$1.01');
  });

  it('rounds half away from zero to whole units', () => {
    expect(formatMoney('-2.50', 'USD', 'en', { precision: 'whole' })).toBe(
      '−$3',
    );
  });

  it('shows no fraction for a zero-digit currency', () => {
    expect(formatMoney('250000.00', 'JPY', 'en')).toBe('¥250,000');
  });

  it('shows the cents of a TWD amount that has any', () => {
    expect(formatMoney('1200.50', 'TWD', 'zh-Hant')).toBe('NT$1,200.50');
  });

  it('reads exponent notation', () => {
    expect(formatMoney('1.2E+3', 'USD', 'en')).toBe('$1,200.00');
  });

  it.each([
    ['USD', 'en', '$5.00'],
    ['TWD', 'en', 'NT$5'],
    ['USD', 'zh-Hant', 'US$5.00'],
    ['TWD', 'zh-Hant', 'NT$5'],
    ['CNY', 'zh-Hans', '¥5.00'],
    ['JPY', 'zh-Hans', 'JP¥5'],
    ['CHF', 'en', 'CHF\u00A05.00'],
  ] as const)('identifies %s in %s as %s', (currency, language, expected) => {
    expect(formatMoney('5', currency, language)).toBe(expected);
  });

  it.each([
    [950, 'en', '€950'],
    [12_500, 'en', '€12.5K'],
    [999_950, 'en', '€1M'],
    [-60_000, 'en', '−€60K'],
    [9_000, 'zh-Hant', '€9,000'],
    [120_000, 'zh-Hant', '€12萬'],
    [125_000, 'zh-Hans', '€12.5万'],
    [300_000_000, 'zh-Hans', '€3亿'],
  ] as const)('abbreviates %d in %s as %s', (amount, language, expected) => {
    expect(formatMoney(amount, 'EUR', language, { precision: 'compact' })).toBe(
      expected,
    );
  });
});

describe('parseAmountInput', () => {
  it.each([
    ['1,200.50', '1200.50'],
    ['１，２００．５', '1200.50'],
    ['12。5', '12.50'],
    [' 40 ', '40.00'],
    ['.5', '0.50'],
    ['7.', '7.00'],
    ['999,999,999,999.99', '999999999999.99'],
  ])('reads %p as %s', (text, expected) => {
    expect(parseAmountInput(text, 'USD')).toBe(expected);
  });

  it.each([
    '',
    '.',
    'ten',
    '1,20',
    '0,500',
    '1.200,50',
    '1.005',
    '1e3',
    '-5',
    '1000000000000',
  ])('rejects %p', text => {
    expect(parseAmountInput(text, 'USD')).toBeNull();
  });

  it('rejects a fraction of a zero-digit currency', () => {
    expect(parseAmountInput('100.5', 'JPY')).toBeNull();
  });

  it('reads a minus sign when negative amounts are allowed', () => {
    expect(parseAmountInput('－50', 'USD', { allowNegative: true })).toBe(
      '-50.00',
    );
  });
});
