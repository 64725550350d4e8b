import { useContext, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { InertContext } from '../ui/InertContext';

/** Shows and announces `message`, or renders nothing without one. */
export function FieldError({ message }: { message: string | undefined }) {
  const isInert = useContext(InertContext);
  useEffect(() => {
    if (message && !isInert) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isInert, message]);

  if (!message) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={16} color="negative" />
      <AppText
        role="alert"
        variant="secondary"
        color="negative"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  message: { flex: 1 },
});
