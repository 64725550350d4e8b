import {
  Platform,
  StyleSheet,
  Text,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { useLanguage, type Language } from '../../i18n';
import {
  MAX_FONT_SCALE,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width. Use it for amounts. */
  isTabular?: boolean;
}

/** iOS otherwise picks Han glyph forms from the device language, not the app's. */
const IOS_FONT_FAMILIES: Partial<Record<Language, string>> = {
  'zh-Hant': 'PingFang TC',
  'zh-Hans': 'PingFang SC',
};

export function useFontFamily(): string | undefined {
  const language = useLanguage();
  return Platform.OS === 'ios' ? IOS_FONT_FAMILIES[language] : undefined;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  const fontFamily = useFontFamily();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular ? styles.tabular : { fontFamily },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
