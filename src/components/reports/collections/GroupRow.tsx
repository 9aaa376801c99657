import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween, type DateRange, getBusinessDate } from '../../../../domain/date';
import type { Dimension, GroupTotals } from '../../../database/repositories/reports/collectionReports';
import { useMainNavigation } from '../../../navigation/routeTypes';
import { Badge } from '../../common/Badge';
import { useToday } from '../../common/hooks/useToday';
import { BarRow, getBarFraction } from '../charts/BarRow';
import { getSeriesColor } from '../charts/ShareChart';
import { formatGroupName, formatMeasure, formatOtherTotals, type Measure } from '../reportFormat';
import { useStaleAgents } from '../useStaleAgents';

export interface Breakdown {
  dateRange: DateRange;
  dimension: Dimension;
  measure: Measure;
}

function StaleAgentBadge({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const agent = useStaleAgents()?.agents.find((item) => item.memberId === memberId);
  if (!agent) return null;
  const dayCount = countDaysBetween(getBusinessDate(new Date(agent.lastSyncedAt)), today);
  return <Badge tone="warning" label={t('reports.stale.daysAgo', { count: dayCount })} />;
}

interface GroupRowProps extends Breakdown {
  group: GroupTotals;
  /** All groups, in the order shown. */
  groups: GroupTotals[];
}

export function GroupRow({ group, groups, dateRange, dimension, measure }: GroupRowProps): ReactNode {
  const navigation = useMainNavigation();
  return (
    <BarRow
      label={formatGroupName(group.name)}
      value={formatMeasure(group, measure)}
      detail={formatOtherTotals(group, measure)}
      badge={dimension === 'agent' && <StaleAgentBadge memberId={group.key} />}
      fraction={getBarFraction(
        group[measure],
        groups.map((item) => item[measure]),
      )}
      color={dimension === 'commodity' ? getSeriesColor(groups.indexOf(group)) : 'info'}
      onPress={() =>
        navigation.navigate('ReportCollections', { ...dateRange, dimension, groupKey: group.key })
      }
    />
  );
}
