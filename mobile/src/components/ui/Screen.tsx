import { useIsFocused } from '@react-navigation/native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { StatusBar } from 'expo-status-bar';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../styles/createStyles';
import { darkTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { ScrollContent } from './ScrollContent';

interface ScreenProps {
  /** Stays above the content: a header, then any filters. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard: the main action. */
  footer?: ReactNode;
  /** Drawn behind everything, edge to edge. */
  background?: ReactNode;
  /** Set to false when the content is a list or fills the screen. It then gets no margin. */
  isScrollable?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The frame of every screen: safe areas, margins, status bar, scrolling and the keyboard. */
export function Screen({
  header,
  footer,
  background,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDark = useTheme().dark;
  const isFocused = useIsFocused();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: tabBarHeight === undefined ? insets.bottom : 0,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {background && <View style={styles.background}>{background}</View>}
      {header && <View style={styles.header}>{header}</View>}
      {isScrollable ? (
        <ScrollContent onRefresh={onRefresh} keyboardClearance={footerHeight}>
          {children}
        </ScrollContent>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footerHeight}
          style={styles.fill}
        >
          {children}
        </KeyboardAvoidingView>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? insets.bottom }}
          style={[styles.footer, !background && styles.opaqueFooter]}
          onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

/** Renders its children in the dark theme, whatever the app's theme is. */
export function DarkThemeScope({ children }: { children: ReactNode }): ReactElement {
  return <ThemeProvider theme={darkTheme}>{children}</ThemeProvider>;
}

const useStyles = createStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  background: { position: 'absolute', inset: 0 },
  fill: { flex: 1 },
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  opaqueFooter: { backgroundColor: palette.background },
}));
