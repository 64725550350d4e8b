import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, BaseInput } from '../../../components';
import { useFieldStyles } from '../../../components/forms/fieldStyles';
import { spacing } from '../../../theme';
import { CODE_LENGTH, extractCode } from '../signInInput';

interface Props {
  code: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** One real input over a row of digit cells, so that paste and autofill work as in any field. */
export function CodeInput({ code, onChange, isInvalid }: Props) {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              fieldStyles.frame,
              styles.cell,
              isFocused && index === code.length && fieldStyles.focused,
              isInvalid && fieldStyles.invalid,
            ]}
          >
            <AppText isTabular variant="title" maxFontSizeMultiplier={1.3}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </View>
      <BaseInput
        aria-label={t('welcome.code.label')}
        value={code}
        onChangeText={text => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.011 },
});
