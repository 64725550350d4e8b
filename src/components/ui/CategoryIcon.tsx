import {
  getCategoryAppearance,
  TRANSFER_APPEARANCE,
  type CategoryIdentity,
} from '../../utils';
import { IconCircle } from './IconCircle';

interface Props {
  category: CategoryIdentity | null | undefined;
  isTransfer?: boolean;
  size?: number;
}

export function CategoryIcon({ category, isTransfer = false, size }: Props) {
  const appearance = isTransfer
    ? TRANSFER_APPEARANCE
    : getCategoryAppearance(category);
  return <IconCircle {...appearance} size={size} />;
}
