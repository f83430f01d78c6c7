import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/ToastHost';
import { WriteFailureToast } from '@/components/WriteFailureToast';
import { TRANSLATORS } from '@/locales/translate';
import { RecoverableNavigator } from '@/navigation/RecoverableNavigator';
import { LaunchFailedScreen } from '@/screens/Launch/LaunchFailedScreen';
import { LoadingScreen } from '@/screens/Launch/LoadingScreen';
import { useLaunch } from '@/screens/Launch/useLaunch';
import type { Services } from '@/services/services';
import { FONT_ASSETS } from '@/theme/fonts';
import { ThemeProvider, useTheme } from '@/theme/useTheme';

type AppProps = { services: Services };

function AppContent({ services }: AppProps): ReactNode {
  const { launch, retryLaunch } = useLaunch(services);
  // If the fonts fail, the app stays usable in the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  if (launch.status === 'ready' && (areFontsLoaded || fontError)) {
    return (
      <>
        <RecoverableNavigator {...launch.result} />
        <ToastHost />
        <WriteFailureToast />
      </>
    );
  }
  // The language setting is unknown until the data has loaded.
  const t = TRANSLATORS[services.device.getLanguage()];
  return launch.status === 'failed' ? (
    <LaunchFailedScreen error={launch.error} t={t} onRetry={retryLaunch} />
  ) : (
    <LoadingScreen label={t('common.launch.loading')} />
  );
}

function ThemedStatusBar(): ReactNode {
  return <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />;
}

export function App({ services }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider>
            <ThemedStatusBar />
            <AppContent services={services} />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
