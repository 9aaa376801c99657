import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { DeactivatedScreen } from '../components/auth/DeactivatedScreen';
import { LoadErrorState } from '../components/common/EmptyState';
import { useAdapters } from '../components/common/hooks/useAdapters';
import { useSessionManager } from '../components/common/hooks/useSession';
import { Screen } from '../components/common/Screen';
import { useAppSelector } from '../store/store';
import { colors } from '../theme';
import { AuthStack } from './AuthStack';
import { linking } from './linking';
import { MainStack } from './MainStack';
import { MemberSessionProvider } from './MemberSessionProvider';

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

/** Chooses the screens by the session's state. */
export function RootNavigator(): ReactNode {
  const { hideSplashScreen } = useAdapters();
  const sessionManager = useSessionManager();
  const state = useAppSelector((rootState) => rootState.session);
  const isRestoring = state.status === 'restoring';

  useEffect(() => {
    if (!isRestoring) hideSplashScreen();
  }, [isRestoring, hideSplashScreen]);

  if (isRestoring) return null;
  if (state.status === 'restoreFailed') {
    return (
      <Screen>
        <LoadErrorState onRetry={() => sessionManager.restoreSession()} />
      </Screen>
    );
  }
  return (
    <NavigationContainer linking={linking} theme={theme}>
      {state.status === 'signedOut' || !sessionManager.session ? (
        <AuthStack />
      ) : (
        <MemberSessionProvider session={sessionManager.session} profile={state.profile}>
          {state.status === 'deactivated' ? <DeactivatedScreen /> : <MainStack />}
        </MemberSessionProvider>
      )}
    </NavigationContainer>
  );
}
