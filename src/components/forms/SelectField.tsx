import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TapTarget } from '../ui/TapTarget';
import { FieldError } from './FieldError';
import { useFieldStyles } from './fieldStyles';

interface Props extends Pick<ViewProps, 'style' | 'testID'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  value: string;
  onPress: () => void;
  error?: string;
  isDisabled?: boolean;
}

/** A field that shows the current choice and opens a sheet to change it. */
export function SelectField({
  label,
  isLabelHidden = false,
  value,
  onPress,
  error,
  isDisabled = false,
  style,
  testID,
}: Props) {
  const fieldStyles = useFieldStyles();
  return (
    <View style={[fieldStyles.container, style]}>
      {!isLabelHidden && (
        <AppText aria-hidden variant="secondaryMedium" color="textSecondary">
          {label}
        </AppText>
      )}
      <TapTarget
        aria-label={`${label}, ${value}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[
          fieldStyles.frame,
          styles.frame,
          Boolean(error) && fieldStyles.invalid,
        ]}
        testID={testID}
      >
        <AppText variant="bodyMedium" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
        <Icon name="chevron-down" size={16} color="text" />
      </TapTarget>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs, paddingRight: spacing.md },
  value: { flex: 1 },
});
