import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

/**
 * One line of text that scales down, instead of truncating, when it is too wide.
 * Unlike `adjustsFontSizeToFit`, scaling preserves line height and nested font sizes.
 */
export function FittedText({ align, ...textProps }: AppTextProps) {
  const [availableWidth, setAvailableWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const isOverflowing = availableWidth > 0 && contentWidth > availableWidth;
  const scale = isOverflowing ? availableWidth / contentWidth : 1;

  // The disabled horizontal ScrollView lays the text out at its unconstrained width.
  return (
    <ScrollView
      horizontal
      scrollEnabled={false}
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      style={styles.viewport}
      contentContainerStyle={[
        styles.content,
        align === 'center' && styles.centered,
        align === 'right' && styles.rightAligned,
        { transform: [{ scale }] },
      ]}
    >
      <AppText numberOfLines={1} {...textProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, maxWidth: '100%', pointerEvents: 'none' },
  content: { flexGrow: 1, transformOrigin: 'left' },
  centered: { justifyContent: 'center' },
  rightAligned: { justifyContent: 'flex-end' },
});
