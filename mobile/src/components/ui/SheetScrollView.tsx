import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { spacing } from '../../styles/tokens';

/** Leaves room for an error message under the focused field. */
const FIELD_CLEARANCE = spacing.xxl;

/**
 * The scrolling body of a sheet. The keyboard shrinks it, and iOS does not scroll the focused field
 * back into view. `KeyboardAwareScrollView` would add the keyboard's height a second time.
 */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    function scrollToField(_left: number, top: number, _width: number, height: number): void {
      const minOffset = top + height + FIELD_CLEARANCE - viewportRef.current.height;
      if (minOffset > viewportRef.current.offset) scrollViewRef.current?.scrollTo({ y: minOffset });
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // The measurement fails, without an error, for a field outside this sheet.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToField);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      style={styles.scrollView}
      onLayout={({ nativeEvent }) => (viewportRef.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewportRef.current.offset = nativeEvent.contentOffset.y)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
});
