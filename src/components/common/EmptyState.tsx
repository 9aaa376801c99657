import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArtDisc, type ArtName } from './Art';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

export interface EmptyStateProps {
  art: ArtName;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Further buttons. */
  children?: ReactNode;
}

export function EmptyState({ art, title, message, action, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 py-8">
      <ArtDisc name={art} size={156} variant="state" />
      <Text role="heading" variant="figure" className="mt-3 text-center">
        {title}
      </Text>
      <Text color="text-muted" className="text-center">
        {message}
      </Text>
      <View className="mt-3 gap-3 self-stretch">
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

export function NoResultsState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState art="magnifier" title={t('common.noResults.title')} message={t('common.noResults.message')} />
  );
}

export function LoadErrorState({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      art="warning"
      title={t('common.loadError.title')}
      message={t('common.loadError.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
