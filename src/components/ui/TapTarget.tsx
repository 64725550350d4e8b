import { useContext } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../theme';
import { InertContext } from './InertContext';

export interface TapTargetProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role, the minimum touch size, and pressed and disabled feedback. */
export function TapTarget({
  role = 'button',
  style,
  ...pressableProps
}: TapTargetProps) {
  const isInert = useContext(InertContext);
  return (
    <Pressable
      role={role}
      {...pressableProps}
      disabled={isInert || pressableProps.disabled}
      style={({ pressed }) => [
        styles.target,
        pressableProps.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.6 },
});
