import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, LoadErrorState } from './EmptyState';
import { useSyncAction } from './hooks/useSyncAction';
import { Screen } from './Screen';
import { Skeleton, type SkeletonShape } from './Skeleton';

function RecordNotFoundState(): ReactNode {
  const { t } = useTranslation();
  const syncAction = useSyncAction();
  return (
    <EmptyState
      art="compass"
      title={t('common.recordNotFound.title')}
      message={t('common.recordNotFound.message')}
      action={syncAction}
    />
  );
}

interface QueryScreenProps<Data> {
  title: string;
  skeleton: SkeletonShape;
  query: UseQueryResult<Data | null>;
  /** Renders the whole page once there is data. */
  children: (data: Data) => ReactNode;
}

/** Shows the loading, error and not-found pages of a screen that depends on one query. */
export function QueryScreen<Data>({ title, skeleton, query, children }: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen title={title}>
      {query.isPending && <Skeleton shape={skeleton} />}
      {query.isError && <LoadErrorState onRetry={query.refetch} />}
      {query.isSuccess && <RecordNotFoundState />}
    </Screen>
  );
}
