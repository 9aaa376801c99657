import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type EmptyStateProps } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { useMainNavigation } from './routeTypes';

function NavigationErrorScreen(props: Omit<EmptyStateProps, 'action'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const action = { label: t('common.goHome'), onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) };
  return (
    <Screen title="">
      <EmptyState action={action} {...props} />
    </Screen>
  );
}

export function NotPermittedScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <NavigationErrorScreen
      art="lock"
      title={t('errors.permission_denied')}
      message={t('common.notPermittedMessage')}
    />
  );
}

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <NavigationErrorScreen
      art="compass"
      title={t('common.pageNotFound.title')}
      message={t('common.pageNotFound.message')}
    />
  );
}
