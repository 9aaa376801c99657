import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, use, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { useAdapters } from './hooks/useAdapters';
import { Screen } from './Screen';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const { hideSplashScreen } = useAdapters();
  const navigation = use(NavigationContext);

  // After an error in the first render, nothing else hides the splash screen.
  useEffect(() => hideSplashScreen(), [hideSplashScreen]);

  return (
    <Screen>
      <EmptyState
        art="warning"
        title={t('recovery.title')}
        message={t('recovery.message')}
        action={{ label: t('common.retry'), onPress: () => resetErrorBoundary() }}
      >
        {navigation?.canGoBack() && (
          <Button variant="outline" label={t('recovery.goBack')} onPress={() => navigation.goBack()} />
        )}
      </EmptyState>
    </Screen>
  );
}

/** Shows a recovery screen in place of `children` when they throw while rendering. */
export function RecoveryBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={RecoveryScreen}>{children}</ErrorBoundary>;
}

/** A navigator's `screenLayout`. An error then affects one screen, while the others and sync continue. */
export function renderRecoverableScreen({ children }: { children: ReactNode }): ReactElement {
  return <RecoveryBoundary>{children}</RecoveryBoundary>;
}
