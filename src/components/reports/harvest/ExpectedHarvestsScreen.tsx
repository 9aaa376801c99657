import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getHarvestTotals,
  type HarvestFilter,
  type HarvestListItem,
  listExpectedHarvests,
} from '../../../database/repositories/reports/harvestReports';
import { formatDate, formatDateRange, formatKg, formatQuintals, joinDetails } from '../../../i18n/format';
import { useMainNavigation } from '../../../navigation/routeTypes';
import { ArtDisc } from '../../common/Art';
import { suggestCommodityArt } from '../../common/commodityArt';
import { EmptyState } from '../../common/EmptyState';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { usePagedQuery } from '../../common/hooks/usePagedQuery';
import { IncompleteDataBanner } from '../../common/IncompleteDataBanner';
import { ListRow } from '../../common/ListRow';
import { ListScreen } from '../../common/ListScreen';
import { PagedList } from '../../common/PagedList';
import { Text } from '../../common/Text';
import { formatSeasonName } from '../../seasons/seasonText';
import { FigureCard } from '../FigureCard';
import { QueryContent } from '../QueryContent';
import { formatSeasonCount } from '../reportFormat';
import { harvestParamsSchema } from '../reportParams';
import { ValidParams } from '../ValidParams';

function HarvestRow({ season, farmName, farmerName }: HarvestListItem): ReactNode {
  const navigation = useMainNavigation();
  return (
    <ListRow
      leading={<ArtDisc name={suggestCommodityArt(season.crop)} />}
      title={formatSeasonName(season)}
      subtitle={joinDetails(farmerName, farmName)}
      trailing={
        <>
          <Text variant="strong">{formatKg(season.expected_yield_kg)}</Text>
          <Text variant="secondary">{formatDate(season.expected_harvest)}</Text>
        </>
      }
      onPress={() => navigation.push('SeasonDetail', { seasonId: season.id })}
    />
  );
}

function HarvestsPage({ filter }: { filter: HarvestFilter }): ReactNode {
  const { t } = useTranslation();
  const query = usePagedQuery(['expectedHarvests', filter], (db, page) =>
    listExpectedHarvests(db, filter, page),
  );
  const totalsQuery = useLocalQuery(['harvestTotals', filter], (db) => getHarvestTotals(db, filter));

  function describeDates({ from, to }: HarvestFilter): string {
    if (from && to) return formatDateRange({ from, to });
    if (from) return t('reports.harvest.from', { date: formatDate(from) });
    return to ? t('reports.harvest.until', { date: formatDate(to) }) : t('common.all');
  }

  return (
    <ListScreen title={t('fields.expected_harvest')}>
      <PagedList
        query={query}
        getKey={({ season }) => season.id}
        header={
          <>
            <IncompleteDataBanner />
            {!query.isEmpty && (
              <QueryContent query={totalsQuery} skeleton="row">
                {({ expectedKg, seasonCount }) => (
                  <FigureCard
                    label={joinDetails(filter.crop, describeDates(filter))}
                    value={formatQuintals(expectedKg)}
                    caption={formatSeasonCount(seasonCount)}
                  />
                )}
              </QueryContent>
            )}
          </>
        }
        renderRow={(item) => <HarvestRow {...item} />}
        emptyState={
          <EmptyState
            art="seedling"
            title={t('reports.empty.harvest')}
            message={t('reports.empty.harvestMessage')}
          />
        }
      />
    </ListScreen>
  );
}

/** The crop seasons behind a figure of the harvest forecast. */
export function ExpectedHarvestsScreen(): ReactNode {
  return (
    <ValidParams schema={harvestParamsSchema}>{(filter) => <HarvestsPage filter={filter} />}</ValidParams>
  );
}
