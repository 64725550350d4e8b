import Svg, { Path, Rect } from 'react-native-svg';
import { logoColors } from '../../theme';

export function Logo({ size = 64 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width="64" height="64" rx="17" fill={logoColors.background} />
      <Path
        d="M24 15v34M17 49h14"
        stroke={logoColors.pole}
        strokeWidth="4.5"
        strokeLinecap="round"
      />
      <Path
        d="M28.5 15.5c7-3 13 3.5 22.5 .5l-4 8.5 4 7.5c-9.5 3.5-15.5-3-22.5 0z"
        fill={logoColors.pennant}
      />
    </Svg>
  );
}
