import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getInitialPullPhase } from '../../../database/pulledRows';
import { getDaySummary } from '../../../database/repositories/reports/daySummary';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { useAdapters } from '../../common/hooks/useAdapters';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { useMemberSession, useProfile } from '../../common/hooks/useSession';
import { useSyncRefreshControl } from '../../common/hooks/useSyncRefreshControl';
import { useToday } from '../../common/hooks/useToday';
import { IncompleteDataBanner } from '../../common/IncompleteDataBanner';
import { Screen } from '../../common/Screen';
import { SharePrintButtons } from '../../common/SharePrintButtons';
import { QueryContent } from '../QueryContent';
import { DayStepper } from './DayStepper';
import { DaySummaryCard } from './DaySummaryCard';
import { getDaySummaryContent } from './getDaySummaryContent';
import { renderDaySummaryHtml } from './renderDaySummaryHtml';

/** The member's own receipts of one day, to share or print at close. */
export function DaySummaryScreen({ navigation }: ScreenProps<'DaySummary'>): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const { clock, memberId } = useMemberSession();
  const { documents } = useAdapters();
  const refreshControl = useSyncRefreshControl();
  const imageRef = useRef<View>(null);
  const [businessDate, setBusinessDate] = useState(useToday());
  const query = useLocalQuery(['daySummary', businessDate], async (db) => ({
    summary: await getDaySummary(db, memberId, businessDate),
    isComplete: (await getInitialPullPhase(db)) === 'complete',
    preparedAt: clock.getTime(),
  }));
  const content =
    query.isSuccess && query.data && !query.data.summary.isEmpty
      ? getDaySummaryContent(query.data.summary, { ...profile, ...query.data, businessDate })
      : null;

  async function shareImage(): Promise<void> {
    if (imageRef.current) await documents.shareViewAsImage(imageRef.current, `day-summary-${businessDate}`);
  }

  async function printSummary(): Promise<void> {
    if (content) await documents.printHtml(renderDaySummaryHtml(content));
  }

  const actions = <SharePrintButtons primaryAction="share" onShare={shareImage} onPrint={printSummary} />;

  function renderDay(): ReactNode {
    if (!content) {
      return (
        <>
          <IncompleteDataBanner />
          <EmptyState art="scale" title={t('reports.day.empty')} message={t('reports.day.emptyMessage')} />
        </>
      );
    }
    return (
      <>
        {/* Android can capture only a view that is not collapsed, and a transparent one turns black when shared. */}
        <View ref={imageRef} collapsable={false} className="-m-2 bg-white p-2">
          <DaySummaryCard content={content} />
        </View>
        <Button
          variant="link"
          label={t('reports.day.seeReceipts')}
          onPress={() => navigation.navigate('DayReceipts', { date: businessDate })}
        />
      </>
    );
  }

  return (
    <Screen title={t('reports.day.title')} refreshControl={refreshControl} footer={content && actions}>
      <DayStepper date={businessDate} onChange={setBusinessDate} />
      <QueryContent query={query} skeleton="detail">
        {renderDay}
      </QueryContent>
    </Screen>
  );
}
