import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createStyles,
  radius,
  spacing,
  TRANSITION_DURATION_MS,
} from '../../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { OverlayOpenContext } from './Overlay';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays below the title while `children` scroll. */
  pinnedContent?: ReactNode;
  /** Uses a fixed height instead of the content's, for content that changes size. */
  isTall?: boolean;
  /** Set it while `onClose` may leave the sheet open, for example to ask about unsaved text. */
  isSwipeDisabled?: boolean;
}

const TALL_SNAP_POINTS = ['88%'];
const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** The sliding surface of a sheet. It must be the child of an Overlay. */
export function SheetPanel({
  title,
  onClose,
  children,
  pinnedContent,
  isTall = false,
  isSwipeDisabled = false,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOpen = useContext(OverlayOpenContext);
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close();
    }
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      enableDynamicSizing={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enablePanDownToClose={!isSwipeDisabled}
      enableOverDrag={false}
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.sm}
      onClose={isOpen ? onClose : undefined}
      style={styles.sheet}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-label={title}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={[0]}
      >
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <AppText
              role="heading"
              variant="metric"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton
              icon="close"
              label={t('common.actions.close')}
              onPress={onClose}
              style={styles.closeButton}
            />
          </View>
          {pinnedContent}
        </View>
        <View
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const GUTTER = 20;

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.switchTrack,
  },
  header: {
    gap: spacing.xs,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.sm,
    backgroundColor: colors.surface,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  closeButton: { marginRight: -spacing.md },
  content: { gap: spacing.lg, paddingHorizontal: GUTTER },
}));
