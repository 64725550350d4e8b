import type { ReactNode } from 'react';
import {
  BackHandler,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  GradientFill,
  Logo,
  useBackButton,
} from '../../../components';
import { sizes, spacing } from '../../../theme';

interface Props {
  title?: string;
  message?: string;
  /** The buttons. */
  children?: ReactNode;
}

/** An opaque layer over the whole app. */
export function LockLayout({ title, message, children }: Props) {
  const insets = useSafeAreaInsets();
  // Otherwise Android's back button would close a hidden sheet or screen.
  useBackButton(true, () => BackHandler.exitApp());

  return (
    <View style={StyleSheet.absoluteFill} testID="lock-layer">
      <StatusBar barStyle="light-content" />
      <GradientFill />
      <ScrollView
        bounces={false}
        contentContainerStyle={[
          styles.content,
          {
            paddingTop: insets.top + spacing.xl,
            paddingBottom: insets.bottom + spacing.lg,
          },
        ]}
      >
        <View style={styles.summary}>
          <View style={styles.logo}>
            <Logo size={80} />
          </View>
          {title !== undefined && (
            <AppText
              role="heading"
              variant="title"
              color="onHeader"
              align="center"
            >
              {title}
            </AppText>
          )}
          <AppText
            aria-live="polite"
            color="onHeaderSecondary"
            align="center"
            style={styles.message}
          >
            {message}
          </AppText>
        </View>
        <View style={styles.actions}>{children}</View>
      </ScrollView>
    </View>
  );
}

// The minimum heights keep the logo still as the message and the buttons change.
const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.xl },
  summary: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  logo: { marginBottom: spacing.md },
  message: { minHeight: 60, maxWidth: 320 },
  actions: {
    minHeight: 3 * sizes.control + 2 * spacing.md,
    justifyContent: 'flex-end',
    gap: spacing.md,
  },
});
