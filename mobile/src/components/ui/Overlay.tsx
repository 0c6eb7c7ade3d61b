import { useIsFocused } from '@react-navigation/native';
import { useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackPress } from '../../hooks/ui/useBackPress';
import { registerOverlay, useOverlayStore } from '../../store/overlayStore';
import { createStyles } from '../../styles/createStyles';
import { durations } from '../../styles/tokens';

interface OverlayProps {
  label: string;
  /** Positions the children on the screen. */
  style: ViewStyle;
  /** Called for a press on the backdrop, Android Back and the VoiceOver escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * The modal layer under sheets and dialogs. It is a portal rather than a native modal, since iOS
 * presents only one of those at a time and it would cover toasts.
 */
export function Overlay(props: OverlayProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  // A field underneath would keep its keyboard open. This runs before a child's `autoFocus`.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  if (!isScreenFocused) return null;
  return (
    <Portal>
      <OverlayContent {...props} />
    </Portal>
  );
}

function OverlayContent({ label, style, onDismiss, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const id = useId();
  const isCovered = useOverlayStore((state) => state.topId !== id);
  useLayoutEffect(() => registerOverlay(id), [id]);
  useBackPress(onDismiss);
  return (
    <Animated.View
      role="dialog"
      aria-modal={!isCovered}
      // On a phone, `aria-modal` does not hide the overlays underneath.
      aria-hidden={isCovered}
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      entering={FadeIn.duration(durations.short)}
      exiting={FadeOut.duration(durations.short)}
      style={[styles.layer, styles.backdrop]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.layer} />
      <KeyboardAvoidingView
        behavior="padding"
        // The children's own padding for the home bar may lie behind the keyboard.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.content}
      >
        <View style={[styles.content, style]}>{children}</View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** Hosts the overlays of its children, and hides the children from screen readers meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const hasOverlay = useOverlayStore((state) => state.openCount > 0);
  return (
    <Portal.Host>
      <View aria-hidden={hasOverlay} collapsable={false} style={styles.content}>
        {children}
      </View>
    </Portal.Host>
  );
}

const useStyles = createStyles((palette) => ({
  layer: { position: 'absolute', inset: 0 },
  backdrop: { backgroundColor: palette.backdrop },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
