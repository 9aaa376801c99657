import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionList, useCollectionListQuery } from '../../collections/CollectionList';
import { EmptyState } from '../../common/EmptyState';
import { useMemberSession } from '../../common/hooks/useSession';
import { IncompleteDataBanner } from '../../common/IncompleteDataBanner';
import { ListScreen } from '../../common/ListScreen';
import { dayParamsSchema } from '../reportParams';
import { ValidParams } from '../ValidParams';

function DayReceiptsPage({ date }: { date: string }): ReactNode {
  const { t } = useTranslation();
  const filter = { agentId: useMemberSession().memberId, businessDate: date };
  const query = useCollectionListQuery(filter);
  return (
    <ListScreen title={t('reports.day.receipts')}>
      <CollectionList
        query={query}
        filter={filter}
        header={<IncompleteDataBanner />}
        emptyState={
          <EmptyState art="scale" title={t('reports.day.empty')} message={t('reports.day.emptyMessage')} />
        }
      />
    </ListScreen>
  );
}

/** The receipts behind a day summary, void and rejected ones included. */
export function DayReceiptsScreen(): ReactNode {
  return <ValidParams schema={dayParamsSchema}>{(params) => <DayReceiptsPage {...params} />}</ValidParams>;
}
