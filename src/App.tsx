import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_600SemiBold } from '@expo-google-fonts/mukta/600SemiBold';
import { Mukta_700Bold } from '@expo-google-fonts/mukta/700Bold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ConfirmationProvider } from './components/common/ConfirmationProvider';
import { AdaptersContext } from './components/common/hooks/useAdapters';
import { SessionManagerContext } from './components/common/hooks/useSession';
import { RecoveryBoundary } from './components/common/RecoveryBoundary';
import { ToastHost } from './components/common/ToastHost';
import type { DeviceAdapters } from './device/deviceAdapters';
import { restoreLanguage } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { SessionManager } from './services/session/SessionManager';
import { sessionChanged } from './store/sessionSlice';
import { createStore } from './store/store';

const fonts = { Mukta_400Regular, Mukta_600SemiBold, Mukta_700Bold, ...MaterialCommunityIcons.font };

export function App({ adapters }: { adapters: DeviceAdapters }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(fonts);
  const [store] = useState(createStore);
  const [sessionManager] = useState(
    () => new SessionManager(adapters, (state) => store.dispatch(sessionChanged(state))),
  );

  useEffect(() => {
    void restoreLanguage(adapters)
      .catch((error: unknown) => console.warn('Restoring the language failed', error))
      .then(() => sessionManager.restoreSession());
  }, [adapters, sessionManager]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreProvider store={store}>
            <AdaptersContext value={adapters}>
              <SessionManagerContext value={sessionManager}>
                <ConfirmationProvider>
                  <StatusBar style="dark" />
                  <RecoveryBoundary>
                    <RootNavigator />
                  </RecoveryBoundary>
                  <ToastHost />
                </ConfirmationProvider>
              </SessionManagerContext>
            </AdaptersContext>
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
