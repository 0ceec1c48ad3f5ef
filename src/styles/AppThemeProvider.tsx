import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { Appearance, StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { dayTheme, nightTheme } from './theme';

const SCHEMES = { system: 'auto', light: 'light', night: 'dark' } as const;

type Props = PropsWithChildren<{ choice: keyof typeof SCHEMES }>;

export function AppThemeProvider({ choice, children }: Props) {
  const phoneIsDark = useColorScheme() === 'dark';
  const isNight = choice === 'system' ? phoneIsDark : choice === 'night';
  const { fontScale } = useWindowDimensions();
  const theme = useMemo(
    () => ({ ...(isNight ? nightTheme : dayTheme), fontScale }),
    [isNight, fontScale],
  );

  // The keyboard and the text menus are the system's, and would stay bright.
  useEffect(() => Appearance.setColorScheme(SCHEMES[choice]), [choice]);

  return (
    <ThemeProvider theme={theme}>
      {/* The top bar is dark in both themes. */}
      <StatusBar barStyle="light-content" />
      {children}
    </ThemeProvider>
  );
}
