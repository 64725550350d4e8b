import { useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type ScrollViewProps,
} from 'react-native';
import { spacing } from '../../theme';

interface Props extends Pick<ScrollViewProps, 'bounces' | 'refreshControl'> {
  children: ReactNode;
  onOffsetChange?: (offset: number) => void;
}

/** Room below a focused input for its error message and the next control. */
const CLEARANCE_BELOW_INPUT = 96;

/** A ScrollView that keeps the focused input visible when the keyboard shrinks its viewport. */
export function FormScrollView({
  children,
  onOffsetChange,
  ...scrollProps
}: Props) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  function revealFocusedInput(viewportHeight: number) {
    if (!contentRef.current) {
      return;
    }
    // measureLayout skips its callback for an input outside the content, such as one in a sheet.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const offset = Math.min(
          top + height + CLEARANCE_BELOW_INPUT - viewportHeight,
          top - spacing.sm,
        );
        if (offset > scrollOffset.current) {
          scrollRef.current?.scrollTo({ y: offset });
        }
      },
    );
  }

  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={event => revealFocusedInput(event.nativeEvent.layout.height)}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
        onOffsetChange?.(scrollOffset.current);
      }}
      scrollEventThrottle={16}
      contentContainerStyle={styles.content}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
