import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateRange } from '../../../../domain/date';
import { chooseCalendarUnit, countRangeDays } from '../../../../domain/reports/period';
import {
  type CollectionSummary,
  dimensions,
  getCollectionSummary,
  listIntervalTotals,
} from '../../../database/repositories/reports/collectionReports';
import { formatQuintals, joinDetails } from '../../../i18n/format';
import { formatNumber } from '../../../i18n/numberFormat';
import { useMainNavigation } from '../../../navigation/routeTypes';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { ReviewBanner } from '../../review/ReviewBanner';
import { IntervalChart } from '../charts/IntervalChart';
import { FigureCard } from '../FigureCard';
import { QueryContent } from '../QueryContent';
import { formatHeadline, formatOtherTotals, formatReceiptCount, type Measure } from '../reportFormat';
import { StaleAgentsBanner } from '../StaleSyncBanners';
import { BreakdownCard } from './BreakdownCard';
import { MeasureBar } from './MeasureBar';
import { NoCollectionsState } from './NoCollectionsState';
import { RelatedLinks } from './RelatedLinks';

function HeadlineFigures({
  summary,
  dateRange,
}: {
  summary: CollectionSummary;
  dateRange: DateRange;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const openCollections = (): void => navigation.navigate('ReportCollections', dateRange);
  const { farmerCount } = summary;
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <FigureCard
        label={t('seasons.collected')}
        value={formatHeadline(summary, 'netKg')}
        caption={t('reports.farmerCount', { count: farmerCount, total: formatNumber(farmerCount) })}
        onPress={openCollections}
      />
      <FigureCard
        label={t('reports.measures.amount')}
        value={formatHeadline(summary, 'amount')}
        caption={formatReceiptCount(summary.receiptCount)}
        onPress={openCollections}
      />
    </View>
  );
}

function CollectionChart({ dateRange, measure }: { dateRange: DateRange; measure: Measure }): ReactNode {
  const navigation = useMainNavigation();
  const unit = chooseCalendarUnit(dateRange);
  const query = useLocalQuery(['intervalTotals', dateRange], (db) =>
    listIntervalTotals(db, { dateRange }, unit),
  );
  return (
    <QueryContent query={query} skeleton="chart">
      {(intervals) => (
        <IntervalChart
          unit={unit}
          measure={measure}
          initialEdge="end"
          bars={intervals.map((totals) => ({
            dateRange: totals.dateRange,
            value: totals[measure],
            description: joinDetails(formatQuintals(totals.netKg), formatOtherTotals(totals, 'netKg')),
          }))}
          onSelect={(selectedRange) => navigation.navigate('ReportCollections', selectedRange)}
        />
      )}
    </QueryContent>
  );
}

export function CollectionsSection({ dateRange }: { dateRange: DateRange }): ReactNode {
  const [measure, setMeasure] = useState<Measure>('netKg');
  const query = useLocalQuery(['collectionSummary', { dateRange }], (db) =>
    getCollectionSummary(db, { dateRange }),
  );

  function renderReport(summary: CollectionSummary): ReactNode {
    if (summary.receiptCount === 0) return <NoCollectionsState dateRange={dateRange} />;
    return (
      <>
        <HeadlineFigures summary={summary} dateRange={dateRange} />
        <MeasureBar dateRange={dateRange} measure={measure} onChange={setMeasure} />
        {countRangeDays(dateRange) > 1 && <CollectionChart dateRange={dateRange} measure={measure} />}
        {dimensions.map((dimension) => (
          <BreakdownCard key={dimension} dateRange={dateRange} dimension={dimension} measure={measure} />
        ))}
      </>
    );
  }

  return (
    <>
      <StaleAgentsBanner />
      <QueryContent query={query} skeleton="detail">
        {renderReport}
      </QueryContent>
      <ReviewBanner />
      {query.isSuccess && <RelatedLinks />}
    </>
  );
}
