import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import {
  createStyles,
  darkColors,
  radius,
  shadows,
  sizes,
  spacing,
  TRANSITION_DURATION_MS,
} from '../../theme';
import { TAB_BAR_CLEARANCE } from '../layout/useBottomClearance';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TextButton } from '../ui/TextButton';
import type { ToastOptions } from './toast';

/** A toast is dark in both themes. */
const TONE_ICONS = {
  success: { name: 'checkmark-circle', tint: darkColors.primary },
  error: { name: 'alert-circle', tint: darkColors.negative },
  info: { name: 'information-circle', tint: darkColors.text },
} as const;

function ToastCard({ message, tone = 'success', action }: ToastOptions) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.toast, !action && styles.passive]} testID="toast">
      <Icon {...TONE_ICONS[tone]} />
      <AppText variant="bodyMedium" color="onToast" style={styles.message}>
        {message(t)}
      </AppText>
      {action && (
        <TextButton
          label={action.label(t)}
          color="toastAction"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  app: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastCard {...props} />,
};

export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const duration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + TAB_BAR_CLEARANCE}
        animationConfig={{ type: 'timing', duration }}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  host: { overflow: 'hidden', pointerEvents: 'box-none' },
  toast: {
    minHeight: sizes.control,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.toast,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
}));
