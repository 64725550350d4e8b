import { createContext, useContext, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, radius, spacing, useTheme } from '../../theme';
import { FormScrollView } from './FormScrollView';
import { useBottomClearance } from './useBottomClearance';
import { usePullToRefresh } from './usePullToRefresh';

/** An app-wide notice, such as the offline banner, that every Screen draws below its header. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

interface Props {
  header: ReactNode;
  children: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /**
   * `content` scrolls the padded children under a fixed header, and `all` scrolls the header too.
   * `none` gives the children the remaining space, unpadded, for a list that scrolls itself.
   */
  scroll?: 'content' | 'all' | 'none';
  onRefresh?: () => Promise<unknown>;
  testID?: string;
}

export function Screen({
  header,
  children,
  footer,
  scroll = 'content',
  onRefresh,
  testID,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const notice = useContext(ScreenNoticeContext);
  const refreshProps = usePullToRefresh(onRefresh);
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollsHeader = scroll === 'all';
  const headerRefreshProps = scrollsHeader && {
    tintColor: colors.onHeader,
    progressViewOffset: insets.top,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
      testID={testID}
    >
      {!scrollsHeader && header}
      {!scrollsHeader && notice}
      {scroll === 'none' ? (
        <View style={styles.body}>{children}</View>
      ) : (
        <FormScrollView
          refreshControl={
            onRefresh && (
              <RefreshControl
                {...refreshProps}
                {...headerRefreshProps}
                style={styles.refreshControl}
              />
            )
          }
          onOffsetChange={
            scrollsHeader ? offset => setIsScrolled(offset > 0) : undefined
          }
        >
          {scrollsHeader && <View style={styles.overscroll} />}
          {scrollsHeader && header}
          <View
            style={[
              styles.content,
              scrollsHeader && styles.contentAfterHeader,
              !footer && { paddingBottom: bottomClearance },
            ]}
          >
            {scrollsHeader && notice ? (
              <View style={styles.inlineNotice}>{notice}</View>
            ) : null}
            {children}
          </View>
        </FormScrollView>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomClearance }]}>
          {footer}
        </View>
      ) : null}
      {scrollsHeader && isScrolled && (
        <View style={[styles.statusBarBackground, { height: insets.top }]} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  contentAfterHeader: { paddingTop: spacing.md },
  inlineNotice: { borderRadius: radius.md, overflow: 'hidden' },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  // Continues the header's color above the content while iOS bounces, behind the spinner.
  overscroll: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    height: 1000,
    backgroundColor: colors.headerStart,
  },
  refreshControl: { zIndex: 1 },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.headerStart,
  },
}));
