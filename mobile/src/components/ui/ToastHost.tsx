import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { hideToast, useToastStore } from '../../store/toastStore';
import { darkPalette } from '../../styles/palette';
import { radius } from '../../styles/tokens';

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 76;

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  // Snackbar is a live region, which only Android has.
  useAnnouncement(Platform.OS === 'ios' ? toast?.message : undefined);
  if (!toast) return null;
  return (
    <KeyboardStickyView style={styles.position}>
      <Snackbar
        key={toast.id}
        visible
        elevation={0}
        duration={toast.action ? 6000 : 3500}
        action={toast.action}
        onDismiss={() => hideToast(toast.id)}
        style={styles.toast}
      >
        {toast.message}
      </Snackbar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', inset: 0, bottom: BOTTOM_OFFSET, pointerEvents: 'box-none' },
  // The outline separates a dark toast from the screens that are dark in either theme.
  toast: {
    borderRadius: radius.field,
    marginHorizontal: 12,
    borderWidth: 1,
    borderColor: darkPalette.inactive,
  },
});
