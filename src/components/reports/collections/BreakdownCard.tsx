import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMainNavigation } from '../../../navigation/routeTypes';
import { Button } from '../../common/Button';
import { ChartCard } from '../charts/ChartCard';
import { SERIES_COUNT, ShareChart } from '../charts/ShareChart';
import { QueryContent } from '../QueryContent';
import { formatGroupName } from '../reportFormat';
import { type Breakdown, GroupRow } from './GroupRow';
import { useGroupTotals } from './useGroupTotals';

/** The largest groups of one dimension, with a way to all of them. */
export function BreakdownCard(breakdown: Breakdown): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { dateRange, dimension, measure } = breakdown;
  const { query, groups } = useGroupTotals(breakdown);
  return (
    <ChartCard title={t(`reports.dimensions.${dimension}`)}>
      <QueryContent query={query} skeleton="row">
        {() => (
          <>
            {dimension === 'commodity' && (
              <ShareChart
                shares={groups.map((group) => ({
                  label: formatGroupName(group.name),
                  value: Number(group[measure]),
                }))}
              />
            )}
            {groups.slice(0, SERIES_COUNT).map((group) => (
              <GroupRow key={group.key} group={group} groups={groups} {...breakdown} />
            ))}
            {groups.length > SERIES_COUNT && (
              <Button
                variant="link"
                className="-mb-2"
                label={t('reports.seeAll', { total: groups.length })}
                onPress={() => navigation.navigate('ReportBreakdown', { ...dateRange, dimension, measure })}
              />
            )}
          </>
        )}
      </QueryContent>
    </ChartCard>
  );
}
