import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '../../../../domain/date';
import { formatDateRange } from '../../../i18n/format';
import { EmptyState } from '../../common/EmptyState';

export function NoCollectionsState({ dateRange }: { dateRange: DateRange }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      art="scale"
      title={t('reports.empty.collections')}
      message={t('reports.empty.collectionsMessage', { dates: formatDateRange(dateRange) })}
    />
  );
}
