import { useIsFocused } from '@react-navigation/native';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { StatusBar } from 'expo-status-bar';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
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
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom };
  return (
    <View style={[styles.screen, safeArea]}>
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {background && <View style={styles.background}>{background}</View>}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={styles.header}>{header}</View>}
        {isScrollable ? (
          <ScrollContent onRefresh={onRefresh}>{children}</ScrollContent>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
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
}));
