import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  getHarvestForecast,
  type HarvestFilter,
  type HarvestForecast,
  type HarvestTotals,
} from '../../../database/repositories/reports/harvestReports';
import { formatDateRange, formatQuintals, joinDetails } from '../../../i18n/format';
import { useMainNavigation } from '../../../navigation/routeTypes';
import { EmptyState } from '../../common/EmptyState';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { useToday } from '../../common/hooks/useToday';
import { BarRow, getBarFraction } from '../charts/BarRow';
import { ChartCard } from '../charts/ChartCard';
import { IntervalChart } from '../charts/IntervalChart';
import { FigureCard } from '../FigureCard';
import { QueryContent } from '../QueryContent';
import { formatSeasonCount } from '../reportFormat';

function ForecastContent({ dateRange, total, weeks, crops, overdue, later }: HarvestForecast): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const openSeasons = (filter: HarvestFilter): void => navigation.navigate('ExpectedHarvests', filter);

  function renderFigure(label: string, { filter, expectedKg, seasonCount }: HarvestTotals): ReactNode {
    return (
      <FigureCard
        label={label}
        value={formatQuintals(expectedKg)}
        caption={formatSeasonCount(seasonCount)}
        onPress={() => openSeasons(filter)}
      />
    );
  }

  if ([total, overdue, later].every((totals) => totals.seasonCount === 0)) {
    return (
      <EmptyState
        art="seedling"
        title={t('reports.empty.harvest')}
        message={t('reports.empty.harvestMessage')}
        action={{ label: t('reports.harvest.openFarms'), onPress: () => navigation.navigate('FarmList') }}
      />
    );
  }
  const cropWeights = crops.map((totals) => totals.expectedKg);
  return (
    <>
      <View className="flex-row">
        {renderFigure(t('reports.harvest.expected', { dates: formatDateRange(dateRange) }), total)}
      </View>
      {total.seasonCount > 0 && (
        <>
          <IntervalChart
            unit="week"
            measure="netKg"
            initialEdge="start"
            bars={weeks.map(({ expectedKg, seasonCount, ...week }) => ({
              dateRange: week.dateRange,
              value: expectedKg,
              description: joinDetails(formatQuintals(expectedKg), formatSeasonCount(seasonCount)),
            }))}
            onSelect={openSeasons}
          />
          <ChartCard title={t('reports.harvest.byCrop')}>
            {crops.map(({ crop, expectedKg, seasonCount, filter }) => (
              <BarRow
                key={crop}
                label={crop}
                value={formatQuintals(expectedKg)}
                detail={formatSeasonCount(seasonCount)}
                fraction={getBarFraction(expectedKg, cropWeights)}
                onPress={() => openSeasons(filter)}
              />
            ))}
          </ChartCard>
        </>
      )}
      <View className="flex-row flex-wrap gap-2.5">
        {overdue.seasonCount > 0 && renderFigure(t('reports.harvest.overdue'), overdue)}
        {later.seasonCount > 0 && renderFigure(t('reports.harvest.later'), later)}
      </View>
    </>
  );
}

export function HarvestSection(): ReactNode {
  const today = useToday();
  const query = useLocalQuery(['harvestForecast', today], (db) => getHarvestForecast(db, today));
  return (
    <QueryContent query={query} skeleton="detail">
      {(forecast) => <ForecastContent {...forecast} />}
    </QueryContent>
  );
}
