import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, typography, useTheme } from '../../theme';
import { useFontFamily } from '../ui/AppText';
import { InertContext } from '../ui/InertContext';

interface Props extends TextInputProps {
  ref?: (input: Pick<TextInput, 'focus'> | null | undefined) => void;
}

/** A themed, borderless input. Inside a sheet it keeps the sheet above the keyboard. */
export function BaseInput({ style, ...inputProps }: Props) {
  const { colors, isDark } = useTheme();
  const fontFamily = useFontFamily();
  const isInert = useContext(InertContext);
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  const InputComponent = isInsideSheet ? BottomSheetTextInput : TextInput;
  return (
    <InputComponent
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      {...inputProps}
      editable={!isInert && inputProps.editable !== false}
      style={[styles.input, { color: colors.text, fontFamily }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
  },
});
