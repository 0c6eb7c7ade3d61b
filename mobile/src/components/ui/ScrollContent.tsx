import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../styles/tokens';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps {
  onRefresh?: () => Promise<unknown>;
  /** The height of whatever sticks to the top of the keyboard. */
  keyboardClearance?: number;
  children: ReactNode;
}

/** A scrolling column with the screen margin. It keeps the focused field above the keyboard. */
export function ScrollContent({
  onRefresh,
  keyboardClearance = 0,
  children,
}: ScrollContentProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={keyboardClearance + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
