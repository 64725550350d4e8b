import { i18n } from '../i18n';
import { getCategoryAppearance, getCategoryName } from './categories';

const t = i18n.getFixedT('zh-Hant');
const foodCost = { id: 'a1', key: 'food_cost', name: null };

it('translates a system category', () => {
  expect(getCategoryName(foodCost, t)).toBe('食材成本');
});

it('prefers the name that the owner gave', () => {
  expect(getCategoryName({ ...foodCost, name: 'Produce' }, t)).toBe('Produce');
});

it('names a missing category as uncategorized', () => {
  expect(getCategoryName(null, t)).toBe('未分類');
});

it('keeps the appearance of a renamed custom category', () => {
  const category = { id: 'b2', key: null, name: 'Linen' };
  expect(getCategoryAppearance({ ...category, name: 'Laundry' })).toEqual(
    getCategoryAppearance(category),
  );
});
