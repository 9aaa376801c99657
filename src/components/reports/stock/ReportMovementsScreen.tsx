import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { StockFlowTerm } from '../../../../domain/reports/stockFlow';
import {
  getStockReport,
  listReportMovements,
  type StockReportFilter,
} from '../../../database/repositories/reports/stockReports';
import { useMainNavigation } from '../../../navigation/routeTypes';
import { Card } from '../../common/Card';
import { EmptyState } from '../../common/EmptyState';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { usePagedQuery } from '../../common/hooks/usePagedQuery';
import { IncompleteDataBanner } from '../../common/IncompleteDataBanner';
import { ListScreen } from '../../common/ListScreen';
import { PagedList } from '../../common/PagedList';
import { MovementRow } from '../../stock/MovementRow';
import { QueryContent } from '../QueryContent';
import { type MovementsParams, movementsParamsSchema } from '../reportParams';
import { ValidParams } from '../ValidParams';
import { LossFigure } from './LossFigure';
import { ScopeCaption } from './ScopeCaption';
import { StockFlowChart } from './StockFlowChart';

/** The whole equation, in which a press on another term lists that term's movements. */
function FlowCard({ filter, term }: { filter: StockReportFilter; term: StockFlowTerm }): ReactNode {
  const navigation = useMainNavigation();
  const query = useLocalQuery(['stockReport', filter], (db) => getStockReport(db, filter));
  return (
    <QueryContent query={query} skeleton="chart">
      {({ total }) => (
        <Card className="py-2">
          <StockFlowChart
            flow={total}
            selectedTerm={term}
            onSelect={(category) => navigation.setParams({ category })}
          />
        </Card>
      )}
    </QueryContent>
  );
}

function MovementsPage({ from, to, category, ...scope }: MovementsParams): ReactNode {
  const { t } = useTranslation();
  const filter = { dateRange: { from, to }, ...scope };
  const query = usePagedQuery(['reportMovements', filter, category], (db, page) =>
    listReportMovements(db, filter, category, page),
  );
  const isLoss = category === 'intakeLoss';
  return (
    <ListScreen title={isLoss ? t('reports.losses.intake.title') : t(`reports.stock.terms.${category}`)}>
      <PagedList
        query={query}
        getKey={({ movement }) => movement.id}
        header={
          <>
            <IncompleteDataBanner />
            <ScopeCaption filter={filter} />
            {isLoss ? (
              <LossFigure stage="intake" filter={filter} />
            ) : (
              <FlowCard filter={filter} term={category} />
            )}
          </>
        }
        renderRow={(entry) => <MovementRow entry={entry} showsDate />}
        emptyState={
          <EmptyState
            art={isLoss ? 'checkMark' : 'scroll'}
            title={isLoss ? t('reports.empty.losses') : t('reports.empty.movements')}
            message={isLoss ? t('reports.empty.lossesMessage') : t('reports.empty.movementsMessage')}
          />
        }
      />
    </ListScreen>
  );
}

/** The movements behind a figure of the stock report. */
export function ReportMovementsScreen(): ReactNode {
  return (
    <ValidParams schema={movementsParamsSchema}>{(params) => <MovementsPage {...params} />}</ValidParams>
  );
}
