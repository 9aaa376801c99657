import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createDateRange, type DateRange } from '../../../../domain/date';
import type { StatementPeriod } from '../../../../domain/ledger/statement';
import { getPeriodRange } from '../../../../domain/reports/period';
import { type FarmerStatement, getStatement } from '../../../database/repositories/statementQueries';
import { findRow } from '../../../database/rows';
import { type Farmer, farmers } from '../../../database/tables/farmers';
import { formatRupees } from '../../../i18n/numberFormat';
import type { ScreenProps } from '../../../navigation/routeTypes';
import { FilterChips } from '../../common/Chips';
import { DetailRow } from '../../common/DetailRow';
import { DocumentActions } from '../../common/DocumentActions';
import { DateRangeFields } from '../../common/form/DateRangeFields';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { useMemberSession, useProfile } from '../../common/hooks/useSession';
import { useToday } from '../../common/hooks/useToday';
import { ListScreen } from '../../common/ListScreen';
import { QueryScreen } from '../../common/QueryScreen';
import { SectionHeader } from '../../common/SectionHeader';
import { Text } from '../../common/Text';
import { FarmerCard } from '../../farmers/FarmerCard';
import { OutdatedDuesBanner, useOutdatedDuesWarning } from '../OutdatedDuesBanner';
import { describeBalance, formatBalance, formatPeriod } from '../paymentFormat';
import { StatementLineList } from '../StatementLineList';
import { getStatementTitle, renderStatementHtml } from './renderStatementHtml';

const periodNames = ['all', 'month', 'financialYear', 'custom'] as const;
type PeriodName = (typeof periodNames)[number];

function getPeriod(name: PeriodName, today: string, customRange: DateRange): StatementPeriod {
  return {
    all: {},
    month: getPeriodRange('month', today),
    financialYear: getPeriodRange('year', today),
    custom: customRange,
  }[name];
}

function StatementSummary({ statement }: { statement: FarmerStatement }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="border-t border-border pt-2">
        <DetailRow label={t('payments.statement.opening')} value={formatBalance(statement.openingBalance)} />
        <DetailRow label={t('payments.statement.increase')} value={formatRupees(statement.totalIncrease)} />
        <DetailRow label={t('payments.statement.decrease')} value={formatRupees(statement.totalDecrease)} />
      </View>
      <View accessible className="border-t border-border pt-2">
        <Text variant="secondary">{t('payments.statement.closing')}</Text>
        <Text variant="figure" color={describeBalance(statement.closingBalance).color}>
          {formatBalance(statement.closingBalance)}
        </Text>
      </View>
    </>
  );
}

function StatementPage({ farmer }: { farmer: Farmer }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { database, clock } = useMemberSession();
  const { organisation } = useProfile();
  const warning = useOutdatedDuesWarning();
  const [periodName, setPeriodName] = useState<PeriodName>('all');
  const { control } = useForm({ defaultValues: getPeriodRange('month', today) });
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const period = getPeriod(periodName, today, createDateRange(from, to));
  const query = useLocalQuery(['statement', farmer.id, period], (db) => getStatement(db, farmer.id, period), {
    keepsPreviousData: true,
  });

  async function renderHtml(): Promise<string> {
    // `query.data` may still belong to the previous period.
    const statement = await database.read((db) => getStatement(db, farmer.id, period));
    return renderStatementHtml({
      organisation,
      farmer,
      period,
      statement,
      warning,
      printedAt: clock.getTime(),
    });
  }

  return (
    <ListScreen
      title={t('payments.statement.title')}
      toolbar={
        <FilterChips
          options={periodNames.map((value) => ({ value, label: t(`payments.statement.periods.${value}`) }))}
          value={periodName}
          onChange={setPeriodName}
        />
      }
      footer={<DocumentActions title={getStatementTitle(farmer)} renderHtml={renderHtml} />}
    >
      <StatementLineList
        query={query}
        lines={query.data?.lines ?? []}
        emptyMessage={t('payments.statement.empty')}
        header={
          <>
            {periodName === 'custom' && <DateRangeFields control={control} />}
            <OutdatedDuesBanner />
            <FarmerCard farmer={farmer}>
              {query.data && <StatementSummary statement={query.data} />}
            </FarmerCard>
            <SectionHeader title={formatPeriod(period)} />
          </>
        }
      />
    </ListScreen>
  );
}

export function StatementScreen({ route }: ScreenProps<'Statement'>): ReactNode {
  const { t } = useTranslation();
  const { farmerId } = route.params;
  const query = useLocalQuery(['farmer', farmerId], (db) => findRow(db, farmers, farmerId));
  return (
    <QueryScreen title={t('payments.statement.title')} skeleton="detail" query={query}>
      {(farmer) => <StatementPage farmer={farmer} />}
    </QueryScreen>
  );
}
