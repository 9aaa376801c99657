import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getFailureMessage } from '../../i18n/errorMessages';
import type { Failure } from '../../services/api/apiTypes';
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

/** `requestFailure` is absent when the device's storage failed. */
export function LoadErrorState({
  onRetry,
  requestFailure,
}: {
  onRetry: () => void;
  requestFailure?: Failure;
}): ReactNode {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry };
  if (requestFailure) {
    return (
      <EmptyState
        art="antenna"
        title={t('common.needsNetwork')}
        message={getFailureMessage(requestFailure)}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      art="warning"
      title={t('common.loadError.title')}
      message={t('common.loadError.message')}
      action={action}
    />
  );
}
