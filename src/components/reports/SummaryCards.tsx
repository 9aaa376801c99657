import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { getPeriodRange } from '../../../domain/reports/period';
import type { CollectionTotals } from '../../database/repositories/collectionQueries';
import { listIntervalTotals } from '../../database/repositories/reports/collectionReports';
import { formatQuintals } from '../../i18n/format';
import { useMainNavigation } from '../../navigation/routeTypes';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useToday } from '../common/hooks/useToday';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { formatOtherTotals } from './reportFormat';
import { StaleAgentsBanner } from './StaleSyncBanners';

const MIN_WIDTH_FOR_DISPLAY_TEXT = 380;
const BAR_HEIGHT = { minimum: 6, maximum: 54 };

function WeightBars({
  dailyTotals,
  isNarrow,
}: {
  dailyTotals: CollectionTotals[];
  isNarrow: boolean;
}): ReactNode {
  const weights = dailyTotals.map((totals) => Number(totals.netKg));
  const maximumWeight = Math.max(1, ...weights);
  return (
    <View aria-hidden className={`flex-row items-end self-end pb-1 ${isNarrow ? 'gap-0.5' : 'gap-1.5'}`}>
      {weights.map((weight, index) => (
        <View
          key={index}
          className={`rounded-full ${isNarrow ? 'w-1.5' : 'w-2'} ${index === weights.length - 1 ? 'bg-highlight' : 'bg-white opacity-40'}`}
          style={{ height: Math.max(BAR_HEIGHT.minimum, (weight / maximumWeight) * BAR_HEIGHT.maximum) }}
        />
      ))}
    </View>
  );
}

interface SummaryCardProps {
  /** Absent for the whole organisation. */
  agentId?: string;
  title: string;
  linkLabel: string;
  onPress: () => void;
}

/** Today's collections, beside the weights of the last 7 days. */
function SummaryCard({ agentId, title, linkLabel, onPress }: SummaryCardProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_DISPLAY_TEXT;
  const filter = { agentId, dateRange: getPeriodRange('week', useToday()) };
  const { data: dailyTotals } = useLocalQuery(['dailyTotals', filter], (db) =>
    listIntervalTotals(db, filter, 'day'),
  );
  const totals = dailyTotals?.at(-1);

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`rounded-2xl bg-accent px-4 py-3 active:opacity-80 ${isNarrow ? 'min-h-[102px]' : 'min-h-[112px]'}`}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="secondary" color="white">
          {title}
        </Text>
        <View className="-mr-1.5 flex-row items-center">
          <Text variant="label" color="white">
            {linkLabel}
          </Text>
          <Icon name="chevron-right" size={20} color="white" />
        </View>
      </View>
      {dailyTotals && totals && (
        <View className="flex-row gap-2">
          <View className="flex-1">
            <Text variant={isNarrow ? 'figure' : 'display'} color="white">
              {formatQuintals(totals.netKg)}
            </Text>
            <Text variant="label" color="white">
              {formatOtherTotals(totals, 'netKg')}
            </Text>
          </View>
          <WeightBars dailyTotals={dailyTotals} isNarrow={isNarrow} />
        </View>
      )}
    </Pressable>
  );
}

export function OrganisationSummaryCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const params = { section: 'collections', period: 'today' } as const;
  return (
    <>
      <SummaryCard
        title={t('collections.collectedToday')}
        linkLabel={t('tabs.Reports')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Reports', params })}
      />
      <StaleAgentsBanner />
    </>
  );
}

export function AgentSummaryCard({ agentId }: { agentId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  return (
    <SummaryCard
      agentId={agentId}
      title={t('collections.collectedByYouToday')}
      linkLabel={t('reports.day.title')}
      onPress={() => navigation.navigate('DaySummary')}
    />
  );
}
