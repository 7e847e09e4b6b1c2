import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from '@/components/ui/dialog-host';
import { ToastHost } from '@/components/ui/toast-host';
import { RuntimeContext } from '@/context/runtime';
import { PaletteContext } from '@/context/theme';
import type { Services } from '@/services/services';
import { type AppRuntime, loadAppRuntime } from '@/stores/app-runtime';
import { FONT_ASSETS } from '@/styles/font-assets';

import { ErrorBoundary } from './error-boundary';
import { RootNavigator } from './root-navigator';
import { ThemeProvider } from './theme-provider';

void SplashScreen.preventAutoHideAsync();

interface AppRootProps {
  services: Services;
}

/** Returns null while fonts and stores load, and throws to the error boundary if they fail. */
function useAppRuntime(services: Services): AppRuntime | null {
  const [runtime, setRuntime] = useState<AppRuntime | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);
  useEffect(() => {
    Promise.all([loadAppRuntime(services), loadAsync(FONT_ASSETS)]).then(
      ([loadedRuntime]) => setRuntime(loadedRuntime),
      setLoadError,
    );
  }, [services]);
  useEffect(() => runtime?.startWorkers(), [runtime]);
  if (loadError) throw loadError;
  return runtime;
}

function LoadedApp({ services }: AppRootProps): ReactNode {
  const runtime = useAppRuntime(services);
  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <ThemeProvider>
        <RootNavigator onReady={SplashScreen.hide} />
        <ToastHost />
        <DialogHost />
      </ThemeProvider>
    </RuntimeContext>
  );
}

export function AppRoot({ services }: AppRootProps): ReactNode {
  const systemPaletteName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaletteContext value={systemPaletteName}>
            <ErrorBoundary onError={SplashScreen.hide}>
              <LoadedApp services={services} />
            </ErrorBoundary>
          </PaletteContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
