import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';

import { useDesignTokens } from '@/context/AppearanceContext';
import { buildPaperTheme } from '@/theme/libraryThemes';

/** Passes the design tokens on to Paper, the status bar and the window behind the app. */
export function ThemedRoot({ children }: PropsWithChildren): ReactNode {
  const tokens = useDesignTokens();
  const backgroundColor = tokens.colors.background;

  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor }]}>
      <StatusBar style={tokens.isDark ? 'light' : 'dark'} />
      <ThemeProvider theme={buildPaperTheme(tokens)}>{children}</ThemeProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
