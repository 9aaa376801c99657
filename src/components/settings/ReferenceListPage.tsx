import { getTableName } from 'drizzle-orm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { listReferenceRows, type ReferenceTable } from '../../database/repositories/referenceRepository';
import type { ReferenceRow } from '../../database/tables/referenceTables';
import { ArtDisc, type ArtName } from '../common/Art';
import { Badge } from '../common/Badge';
import { EmptyState, type EmptyStateProps } from '../common/EmptyState';
import { usePagedQuery } from '../common/hooks/usePagedQuery';
import { ListRow } from '../common/ListRow';
import { ListScreen } from '../common/ListScreen';
import { PagedList } from '../common/PagedList';
import { SyncBadge } from '../common/SyncBadge';

interface ReferenceListPageProps<Row extends ReferenceRow> {
  table: ReferenceTable & { $inferSelect: Row };
  title: string;
  addLabel: string;
  emptyState: EmptyStateProps;
  getArt: (row: Row) => ArtName;
  getSubtitle?: (row: Row) => string;
  /** Receives no id for a new entry. */
  openForm: (id?: string) => void;
}

/** The list of one kind of reference data. */
export function ReferenceListPage<Row extends ReferenceRow>({
  table,
  title,
  addLabel,
  emptyState,
  getArt,
  getSubtitle,
  openForm,
}: ReferenceListPageProps<Row>): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery<Row>(['referenceRows', getTableName(table)], (db, page) =>
    listReferenceRows(db, table, page),
  );
  const addAction = { label: addLabel, icon: 'plus' as const, onPress: () => openForm() };

  function renderBadge(row: Row): ReactNode {
    if (row.sync_state !== 'synced') return <SyncBadge state={row.sync_state} />;
    return row.archived && <Badge tone="neutral" icon="archive-outline" label={t('settings.archived')} />;
  }

  return (
    <ListScreen title={title} floatingAction={query.isEmpty ? undefined : addAction}>
      <PagedList
        query={query}
        getKey={(row) => row.id}
        renderRow={(row) => (
          <ListRow
            leading={<ArtDisc name={getArt(row)} />}
            title={row.name}
            subtitle={getSubtitle?.(row)}
            trailing={renderBadge(row)}
            onPress={() => openForm(row.id)}
          />
        )}
        emptyState={<EmptyState {...emptyState} action={addAction} />}
      />
    </ListScreen>
  );
}
