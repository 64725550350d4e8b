import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { TFunction } from 'i18next';
import { palette } from '../theme';
import { hasKey } from './hasKey';

/** The fields of an API category that determine how it is displayed. */
export interface CategoryIdentity {
  id: string;
  key: string | null;
  name: string | null;
}

export interface CategoryAppearance {
  icon: IoniconsIconName;
  color: string;
}

const SYSTEM_APPEARANCES = {
  advertising: { icon: 'megaphone', color: palette.pink },
  bank_fees: { icon: 'card', color: palette.red },
  beverage_cost: { icon: 'wine', color: palette.pink },
  contractors: { icon: 'person', color: palette.cyan },
  delivery_fees: { icon: 'bicycle', color: palette.cyan },
  equipment: { icon: 'hardware-chip', color: palette.blue },
  food_cost: { icon: 'restaurant', color: palette.orange },
  insurance: { icon: 'umbrella', color: palette.cyan },
  inventory: { icon: 'cube', color: palette.orange },
  labor: { icon: 'people', color: palette.violet },
  marketing: { icon: 'megaphone', color: palette.red },
  meals: { icon: 'cafe', color: palette.orange },
  office_supplies: { icon: 'print', color: palette.amber },
  operating_expenses: { icon: 'construct', color: palette.indigo },
  other: { icon: 'ellipsis-horizontal', color: palette.gray },
  other_income: { icon: 'cash', color: palette.green },
  payroll: { icon: 'people', color: palette.violet },
  professional_services: { icon: 'briefcase', color: palette.indigo },
  rent: { icon: 'business', color: palette.blue },
  rent_occupancy: { icon: 'business', color: palette.blue },
  repairs: { icon: 'hammer', color: palette.amber },
  sales_income: { icon: 'storefront', color: palette.green },
  shipping: { icon: 'paper-plane', color: palette.violet },
  software: { icon: 'cloud', color: palette.indigo },
  taxes: { icon: 'receipt', color: palette.red },
  travel: { icon: 'airplane', color: palette.cyan },
  utilities: { icon: 'flash', color: palette.amber },
  vehicle: { icon: 'car', color: palette.pink },
} satisfies Record<string, CategoryAppearance>;

const CUSTOM_COLORS = Object.values(palette).filter(
  color => color !== palette.gray,
);

const UNCATEGORIZED_APPEARANCE: CategoryAppearance = {
  icon: 'help',
  color: palette.gray,
};

export const TRANSFER_APPEARANCE: CategoryAppearance = {
  icon: 'swap-horizontal',
  color: palette.gray,
};

/** Derived from the id, so that the color survives a rename and matches on every device. */
function getCustomColor(id: string): string {
  const checksum = [...id].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return CUSTOM_COLORS[checksum % CUSTOM_COLORS.length] ?? palette.gray;
}

export function getCategoryAppearance(
  category: CategoryIdentity | null | undefined,
): CategoryAppearance {
  if (!category) {
    return UNCATEGORIZED_APPEARANCE;
  }
  return category.key && hasKey(SYSTEM_APPEARANCES, category.key)
    ? SYSTEM_APPEARANCES[category.key]
    : { icon: 'pricetag', color: getCustomColor(category.id) };
}

/** The owner's own name takes precedence over the translation of the system key. */
export function getCategoryName(
  category: CategoryIdentity | null | undefined,
  t: TFunction,
): string {
  if (category?.name) {
    return category.name;
  }
  if (!category?.key) {
    return t('common.uncategorized');
  }
  return hasKey(SYSTEM_APPEARANCES, category.key)
    ? t(`common.categories.${category.key}`)
    : category.key;
}
