import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { addBusinessDays } from '../../../domain/date';
import type { Db } from '../../database/LocalDatabase';
import { type CollectionTotals, getCollectionTotals } from '../../database/repositories/collectionQueries';
import { formatQuintals, joinDetails } from '../../i18n/format';
import { formatRupees } from '../../i18n/numberFormat';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useToday } from '../common/hooks/useToday';
import { Text } from '../common/Text';

const DAY_COUNT = 7;
const MIN_WIDTH_FOR_DISPLAY_TEXT = 380;
const BAR_HEIGHT = { minimum: 6, maximum: 58 };

/** Totals of the last 7 days, today last. */
async function listDailyTotals(
  db: Db,
  today: string,
  agentId: string | undefined,
): Promise<CollectionTotals[]> {
  const dailyTotals: CollectionTotals[] = [];
  for (let dayOffset = 1 - DAY_COUNT; dayOffset <= 0; dayOffset += 1) {
    dailyTotals.push(
      await getCollectionTotals(db, { agentId, businessDate: addBusinessDays(today, dayOffset) }),
    );
  }
  return dailyTotals;
}

function WeightBars({ dailyTotals }: { dailyTotals: CollectionTotals[] }): ReactNode {
  const weights = dailyTotals.map((totals) => Number(totals.netKg));
  const maximumWeight = Math.max(1, ...weights);
  return (
    <View aria-hidden className="flex-row items-end gap-1.5 self-end">
      {weights.map((weight, index) => (
        <View
          key={index}
          className={`w-2 rounded-full ${index === DAY_COUNT - 1 ? 'bg-highlight' : 'bg-white opacity-40'}`}
          style={{ height: Math.max(BAR_HEIGHT.minimum, (weight / maximumWeight) * BAR_HEIGHT.maximum) }}
        />
      ))}
    </View>
  );
}

/** Today's collections of one agent, or without `agentId` of the whole organisation. */
export function CollectionSummaryCard({ agentId }: { agentId?: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const { data: dailyTotals } = useLocalQuery(['dailyTotals', today, agentId], (db) =>
    listDailyTotals(db, today, agentId),
  );
  const totals = dailyTotals?.at(-1);

  return (
    <View accessible className="min-h-[112px] flex-row gap-2 rounded-2xl bg-accent px-4 py-3">
      <View className="flex-1">
        <Text variant="secondary" color="white">
          {agentId ? t('collections.collectedByYouToday') : t('collections.collectedToday')}
        </Text>
        {totals && (
          <>
            <Text
              variant={width / fontScale < MIN_WIDTH_FOR_DISPLAY_TEXT ? 'figure' : 'display'}
              color="white"
            >
              {formatQuintals(totals.netKg)}
            </Text>
            <Text variant="label" color="white">
              {joinDetails(
                formatRupees(totals.amount),
                t('collections.receiptCount', { count: totals.receiptCount }),
              )}
            </Text>
          </>
        )}
      </View>
      {dailyTotals && <WeightBars dailyTotals={dailyTotals} />}
    </View>
  );
}
