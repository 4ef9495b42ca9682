import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { calculateLayout, LayoutContext } from './LayoutContext';
import { ThemeContext } from './ThemeContext';
import { darkTheme, lightTheme } from './themes';

interface ThemeProviderProps {
  appearance: 'system' | 'light' | 'dark';
  textScale: number;
  children: ReactNode;
}

export function ThemeProvider({ appearance, textScale, children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme();
  const theme =
    (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;
  const { width, fontScale } = useWindowDimensions();
  const layout = useMemo(
    () => calculateLayout(width, fontScale, textScale),
    [width, fontScale, textScale],
  );

  // The root view shows during rotation and screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      <LayoutContext value={layout}>{children}</LayoutContext>
    </ThemeContext>
  );
}
