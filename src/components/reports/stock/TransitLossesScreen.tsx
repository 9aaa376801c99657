import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { sumQuantities } from '../../../../domain/stock/stockLine';
import { listTransitLosses, type TransitLossItem } from '../../../database/repositories/reports/lossReports';
import { formatDateTime, joinDetails } from '../../../i18n/format';
import { useMainNavigation } from '../../../navigation/routeTypes';
import { ArtDisc } from '../../common/Art';
import { EmptyState } from '../../common/EmptyState';
import { FigureRow } from '../../common/FigureRow';
import { usePagedQuery } from '../../common/hooks/usePagedQuery';
import { useToday } from '../../common/hooks/useToday';
import { IncompleteDataBanner } from '../../common/IncompleteDataBanner';
import { ListScreen } from '../../common/ListScreen';
import { PagedList } from '../../common/PagedList';
import { formatSignedKg, formatStockName } from '../../stock/stockFormat';
import { type TransitLossParams, transitLossParamsSchema } from '../reportParams';
import { ValidParams } from '../ValidParams';
import { LossFigure } from './LossFigure';
import { ScopeCaption } from './ScopeCaption';

function TransitLossRow({ trip, deliveredAt, differences }: TransitLossItem): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const today = useToday();
  return (
    <FigureRow
      icon={<ArtDisc name="truck" size={40} />}
      title={trip.destination}
      figure={formatSignedKg(sumQuantities(differences))}
      subtitle={joinDetails(formatDateTime(deliveredAt, today), trip.vehicle_no)}
      details={[
        t('stock.tripFrom', { name: trip.origin }),
        ...differences.map((line) =>
          joinDetails(formatStockName(line), differences.length > 1 && formatSignedKg(line.qty_kg)),
        ),
      ].join('\n')}
      onPress={() => navigation.push('Trip', { tripId: trip.id })}
    />
  );
}

function TransitLossesPage({ from, to, warehouseId }: TransitLossParams): ReactNode {
  const { t } = useTranslation();
  const filter = { dateRange: { from, to }, warehouseId };
  const query = usePagedQuery(['transitLosses', filter], (db, page) => listTransitLosses(db, filter, page));
  return (
    <ListScreen title={t('reports.losses.transit.title')}>
      <PagedList
        query={query}
        getKey={({ trip }) => trip.id}
        header={
          <>
            <IncompleteDataBanner />
            <ScopeCaption filter={filter} />
            <LossFigure stage="transit" filter={filter} />
          </>
        }
        renderRow={(item) => <TransitLossRow {...item} />}
        emptyState={
          <EmptyState
            art="checkMark"
            title={t('reports.empty.losses')}
            message={t('reports.empty.lossesMessage')}
          />
        }
      />
    </ListScreen>
  );
}

/** The deliveries behind the transit loss. */
export function TransitLossesScreen(): ReactNode {
  return (
    <ValidParams schema={transitLossParamsSchema}>
      {(params) => <TransitLossesPage {...params} />}
    </ValidParams>
  );
}
