import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getWeighingDifference } from '../../../domain/stock/stockEffects';
import { findByStockKey, formatStockKey, type StockLine } from '../../../domain/stock/stockLine';
import { listTripSources } from '../../database/repositories/traceQueries';
import type { Trip } from '../../database/tables/tripTables';
import { formatKg } from '../../i18n/format';
import { useMainNavigation } from '../../navigation/routeTypes';
import { ArtDisc } from '../common/Art';
import { Banner } from '../common/Banner';
import { getCommodityArt } from '../common/commodityArt';
import { FigureRow } from '../common/FigureRow';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { SectionHeader } from '../common/SectionHeader';
import { getSourceKey, SourceRow } from '../stock/SourceRow';
import { formatSignedKg } from '../stock/stockFormat';

const SHOWN_SOURCE_COUNT = 3;

interface LoadRowsProps {
  load: StockLine[];
  weighedLoad?: StockLine[];
  iconsByCommodityId: Record<string, string | null>;
}

export function LoadRows({ load, weighedLoad = [], iconsByCommodityId }: LoadRowsProps): ReactNode {
  const { t } = useTranslation();
  return load.map((line) => {
    const weighedKg = findByStockKey(weighedLoad, line)?.qty_kg;
    const weighing =
      weighedKg &&
      `${t('stock.weighing.weighed')} ${formatKg(weighedKg)} (${formatSignedKg(getWeighingDifference(weighedKg, line.qty_kg))})`;
    return (
      <FigureRow
        key={formatStockKey(line)}
        icon={<ArtDisc name={getCommodityArt(iconsByCommodityId[line.commodity_id])} />}
        title={line.commodity}
        figure={formatKg(line.qty_kg)}
        subtitle={t('common.gradeName', { grade: line.grade })}
        details={weighing}
      />
    );
  });
}

/** The first receipts that a trip carries. Stock from a warehouse has none before loading. */
export function TripSourcesSection({ trip }: { trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { data: sources } = useLocalQuery(['firstTripSources', trip.id, trip.updated_at], (db) =>
    listTripSources(db, trip, { offset: 0, limit: SHOWN_SOURCE_COUNT + 1 }),
  );
  if (!sources || trip.status === 'cancelled' || (trip.status === 'planned' && sources.length === 0))
    return null;

  const openAll = {
    label: t('stock.seeAll'),
    onPress: () => navigation.push('TripSources', { tripId: trip.id }),
  };
  return (
    <View>
      <SectionHeader
        title={t('stock.trace.sources')}
        action={sources.length > SHOWN_SOURCE_COUNT ? openAll : undefined}
      />
      {sources.slice(0, SHOWN_SOURCE_COUNT).map((source) => (
        <SourceRow key={getSourceKey(source)} {...source} />
      ))}
      {sources.length === 0 && (
        <Banner tone="neutral" icon="cloud-sync-outline" message={t('stock.trace.afterSync')} />
      )}
    </View>
  );
}
