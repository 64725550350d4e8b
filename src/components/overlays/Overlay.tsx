import { Portal } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { createStyles, TRANSITION_DURATION_MS } from '../../theme';
import { useBackButton } from '../layout/useBackButton';
import { OverlayStackContext } from './OverlayHost';

export interface OverlayProps {
  isOpen: boolean;
  /** Called for the backdrop, the back button and the screen reader's escape gesture. */
  onClose: () => void;
}

interface Props extends OverlayProps {
  children: ReactNode;
}

/** False while the enclosing overlay animates out. */
export const OverlayOpenContext = createContext(false);

/** Returns an opacity style that follows `isOpen`. */
export function useFadeStyle(isOpen: boolean) {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(
      withTiming(isOpen ? 1 : 0, { duration: TRANSITION_DURATION_MS }),
    );
  }, [isOpen, opacity]);
  return useAnimatedStyle(() => ({ opacity: opacity.get() }));
}

function OverlayLayer({ isOpen, onClose, children }: Props) {
  const styles = useStyles();
  const id = useId();
  const stack = useContext(OverlayStackContext);
  if (!stack) {
    throw new Error('Overlay must be rendered inside OverlayHost');
  }
  const { topId, registerOverlay } = stack;
  const isTop = topId === id;
  const fadeStyle = useFadeStyle(isOpen);
  useBackButton(isTop, onClose);

  useEffect(
    () => (isOpen ? registerOverlay(id) : undefined),
    [isOpen, id, registerOverlay],
  );

  return (
    <View
      aria-hidden={!isTop}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <Pressable
          accessible={false}
          onPress={() => onClose()}
          style={styles.backdrop}
          testID="overlay-backdrop"
        />
      </Animated.View>
      <OverlayOpenContext value={isOpen}>{children}</OverlayOpenContext>
    </View>
  );
}

/**
 * Mounts `children` in the OverlayHost, above a backdrop. While it animates out it keeps the
 * last open content, so a caller may clear the data that the content shows when it closes.
 */
export function Overlay({ isOpen, onClose, children }: Props) {
  // The portal host renders an array, so without a key one overlay inherits another's state.
  const layerKey = useId();
  const [content, setContent] = useState<ReactNode>(null);
  if (isOpen && content !== children) {
    setContent(children);
  }
  const isMounted = content !== null;

  useEffect(() => {
    if (!isMounted) {
      return;
    }
    Keyboard.dismiss();
    if (!isOpen) {
      const timer = setTimeout(() => setContent(null), TRANSITION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isOpen, isMounted]);

  return (
    isMounted && (
      <Portal>
        <OverlayLayer key={layerKey} isOpen={isOpen} onClose={onClose}>
          {content}
        </OverlayLayer>
      </Portal>
    )
  );
}

const useStyles = createStyles(({ colors }) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
}));
