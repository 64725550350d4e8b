import type { Control } from 'react-hook-form';
import type { Profile } from '../../api/profile';
import { palette } from '../../theme';
import type { IconName } from '../ui/Icon';

export type BusinessFormValues = Pick<
  Profile,
  'business_name' | 'business_type' | 'base_currency'
>;

export interface BusinessFieldProps {
  control: Control<BusinessFormValues>;
}

export const BUSINESS_TYPES = [
  { type: 'general', icon: 'briefcase', color: palette.blue },
  { type: 'hospitality', icon: 'restaurant', color: palette.orange },
  { type: 'freelance', icon: 'person', color: palette.violet },
] as const satisfies {
  type: Profile['business_type'];
  icon: IconName;
  color: string;
}[];
