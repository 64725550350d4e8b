import type { Account } from '../../api/accounts';
import { palette } from '../../theme';
import { IconCircle } from '../ui/IconCircle';

const TYPE_APPEARANCES = {
  checking: { icon: 'wallet', color: palette.green },
  savings: { icon: 'shield-checkmark', color: palette.blue },
  credit: { icon: 'card', color: palette.indigo },
} as const;

interface Props {
  type: Account['type'];
  isClosed?: boolean;
}

export function AccountTypeIcon({ type, isClosed = false }: Props) {
  const { icon, color } = TYPE_APPEARANCES[type];
  return (
    <IconCircle icon={icon} color={isClosed ? palette.gray : color} size={36} />
  );
}
