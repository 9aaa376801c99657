import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routeTypes';
import { EmptyState } from '../common/EmptyState';
import { ListScreen } from '../common/ListScreen';
import { PagedList } from '../common/PagedList';
import { AuditEntryRow } from './AuditEntryRow';
import { useAuditEntries } from './useAuditEntries';

export function RecordHistoryScreen({ route }: ScreenProps<'RecordHistory'>): ReactNode {
  const { t } = useTranslation();
  const query = useAuditEntries({ row_id: route.params.rowId });
  return (
    <ListScreen title={t('audit.history')}>
      <PagedList
        query={query}
        getKey={({ entry }) => String(entry.id)}
        renderRow={(item) => <AuditEntryRow {...item} />}
        emptyState={
          <EmptyState
            art="scroll"
            title={t('audit.noHistory.title')}
            message={t('audit.noHistory.message')}
          />
        }
      />
    </ListScreen>
  );
}
