import { StyleSheet, View } from 'react-native';
import { applyOpacity, radius } from '../../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  /** A `#RRGGBB` color, normally from `palette`. */
  color: string;
  size?: number;
}

const BACKGROUND_OPACITY = 0.13;

export function IconCircle({ icon, color, size = 32 }: Props) {
  const backgroundColor = applyOpacity(color, BACKGROUND_OPACITY);
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} tint={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
