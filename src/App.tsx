import '../global.css';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from '@/components/layout/AppearanceProvider';
import { ErrorBoundary } from '@/components/layout/ErrorBoundary';
import { PreferencesContext, useStoredPreferences } from '@/hooks/usePreferences';
import { ServicesContext } from '@/hooks/useServices';
import type { Services } from '@/lib/services/types';
import { SessionGate } from '@/navigation/SessionGate';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const preferences = useStoredPreferences(services.keyValueStorage);
  const [areFontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Poppins_600SemiBold,
  });
  const isReady = preferences !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PreferencesContext value={preferences}>
              <AppearanceProvider>
                <ErrorBoundary>
                  <SessionGate />
                </ErrorBoundary>
              </AppearanceProvider>
            </PreferencesContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
