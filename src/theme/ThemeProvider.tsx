import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Preferences } from '../../domain/records/personal';
import { darkColors, darkTraces, lightColors, lightTraces, type Colors } from './tokens';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  traces: string[];
}

const lightTheme: Theme = { scheme: 'light', colors: lightColors, traces: lightTraces };
const darkTheme: Theme = { scheme: 'dark', colors: darkColors, traces: darkTraces };

const ThemeContext = createContext(lightTheme);

interface Props {
  appearance: Preferences['theme'];
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  // The window behind the app shows while the phone rotates.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
