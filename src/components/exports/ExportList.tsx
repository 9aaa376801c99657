import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DateRange } from '../../../domain/date';
import { type ExportName, exportNames, MAX_EXPORT_ROW_COUNT, registerNames } from '../../../domain/exports';
import { formatDateRange } from '../../i18n/format';
import { formatNumber } from '../../i18n/numberFormat';
import { convertToFailure } from '../../services/api/ApiError';
import { fetchExportRowCounts } from '../../services/exports/exportRequests';
import { useAppSelector } from '../../store/store';
import { Banner } from '../common/Banner';
import { EmptyState, LoadErrorState } from '../common/EmptyState';
import { useServerQuery } from '../common/hooks/useServerQuery';
import { SectionHeader } from '../common/SectionHeader';
import { Skeleton } from '../common/Skeleton';
import { ExportRow } from './ExportRow';

interface ExportListProps {
  range: DateRange;
  onShare: (name: ExportName) => void;
}

/** The exports, with the number of rows that the server has for each. */
export function ExportList({ range, onShare }: ExportListProps): ReactNode {
  const { t } = useTranslation();
  const isQueueEmpty = useAppSelector((state) => state.sync.waitingCount === 0);
  // The rows are counted again once this device's changes have reached the server.
  const query = useServerQuery(['exportRowCounts', range, isQueueEmpty], (api) =>
    fetchExportRowCounts(api, range),
  );

  if (query.isPending) return <Skeleton shape="list" />;
  if (query.isError) {
    return <LoadErrorState onRetry={query.refetch} requestFailure={convertToFailure(query.error)} />;
  }
  const rowCounts = query.data;
  if (exportNames.every((name) => rowCounts[name] === 0)) {
    return (
      <EmptyState art="spreadsheet" title={t('exports.empty.title')} message={t('exports.empty.message')} />
    );
  }

  return (
    <>
      {registerNames.some((name) => rowCounts[name] > MAX_EXPORT_ROW_COUNT) && (
        <Banner
          tone="warning"
          message={t('exports.rowLimit', { limit: formatNumber(MAX_EXPORT_ROW_COUNT) })}
        />
      )}
      <View>
        <SectionHeader title={t('exports.registers')} detail={formatDateRange(range)} />
        {registerNames.map((name) => (
          <ExportRow key={name} name={name} rowCount={rowCounts[name]} onShare={onShare} />
        ))}
      </View>
      <View>
        <SectionHeader title={t('exports.map')} detail={t('exports.allDates')} />
        <ExportRow name="farms" rowCount={rowCounts.farms} onShare={onShare} />
      </View>
    </>
  );
}
