import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { useAccount } from './src/hooks/account/useAccount';
import { DataProvider } from './src/hooks/core/DataProvider';
import { useServices } from './src/hooks/core/useServices';
import { usePreferences } from './src/hooks/settings/usePreferences';
import { Navigation } from './src/navigation/Navigation';
import type { Services } from './src/services/services';
import { ThemeProvider } from './src/theme/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DataProvider services={services}>
            <ThemedApp />
          </DataProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** The splash screen stays until the fonts and the phone's records are there. */
function ThemedApp(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    ...Ionicons.font,
  });
  const { status } = useAccount();
  const { theme } = usePreferences();
  const { crashReporter } = useServices();
  const isReady = (fontsLoaded || fontError !== null) && status !== 'restoring';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider appearance={theme}>
      <ErrorBoundary onError={crashReporter.report}>
        <Navigation />
      </ErrorBoundary>
    </ThemeProvider>
  );
}
