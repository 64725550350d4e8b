import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStyles, palette, radius, shadows, spacing } from '../../theme';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import {
  Overlay,
  OverlayOpenContext,
  useFadeStyle,
  type OverlayProps,
} from './Overlay';

interface CardProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The dialog stays open; the caller closes it when the action ends. */
  onConfirm: () => void;
  onClose: () => void;
  icon?: IconName;
  isDestructive?: boolean;
  isPending?: boolean;
}

function DialogCard({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  icon = 'alert',
  isDestructive = false,
  isPending = false,
}: CardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const fadeStyle = useFadeStyle(useContext(OverlayOpenContext));
  return (
    <SafeAreaView style={styles.container}>
      <Animated.View
        role="alertdialog"
        aria-label={title}
        style={[styles.card, fadeStyle]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <IconCircle
            icon={icon}
            color={isDestructive ? palette.red : palette.green}
            size={56}
          />
          <AppText role="heading" variant="metric" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </ScrollView>
        <View style={styles.actions}>
          <ActionButton
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isPending={isPending}
            onPress={onConfirm}
          />
          <ActionButton
            label={cancelLabel ?? t('common.actions.cancel')}
            variant="secondary"
            isDisabled={isPending}
            onPress={onClose}
          />
        </View>
      </Animated.View>
    </SafeAreaView>
  );
}

export function ConfirmDialog({
  isOpen,
  ...cardProps
}: OverlayProps & CardProps) {
  function closeUnlessPending() {
    if (!cardProps.isPending) {
      cardProps.onClose();
    }
  }
  return (
    <Overlay isOpen={isOpen} onClose={closeUnlessPending}>
      <DialogCard {...cardProps} />
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 340,
    flexShrink: 1,
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { alignItems: 'center', gap: spacing.md },
  actions: { gap: spacing.sm },
}));
