import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { LoadErrorState } from '../common/EmptyState';
import { Skeleton, type SkeletonShape } from '../common/Skeleton';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data | null>;
  /** `detail` is for a part that fills the page, and so does its error. */
  skeleton: SkeletonShape;
  children: (data: Data) => ReactNode;
}

/** One part of a report, which loads and fails by itself. A failed read hides the outdated figures. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    if (skeleton === 'detail') return <LoadErrorState onRetry={query.refetch} />;
    const retryButton = <Button variant="link" label={t('common.retry')} onPress={query.refetch} />;
    return <Banner tone="danger" message={t('common.loadError.title')} trailing={retryButton} />;
  }
  return query.data ? children(query.data) : <Skeleton shape={skeleton} />;
}
