import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { useTheme, type ColorName } from '../../theme';

export type IconName = IoniconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A `palette` value, used instead of `color`. */
  tint?: string;
}

/** Decorative: the enclosing control supplies the accessibility label. */
export function Icon({
  name,
  size = 20,
  color = 'textSecondary',
  tint,
}: Props) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tint ?? colors[color]}
    />
  );
}
