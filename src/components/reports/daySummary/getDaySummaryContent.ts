import { t } from 'i18next';

import type { Profile } from '../../../database/repositories/profileRepository';
import type { DaySummary } from '../../../database/repositories/reports/daySummary';
import { formatDate, formatDateTime, formatKg, formatWeekday, joinDetails } from '../../../i18n/format';
import { formatRupees } from '../../../i18n/numberFormat';
import {
  getSummaryLines,
  hasDeductions,
  type SummaryLine,
  type SummaryLines,
} from '../collections/summaryLines';
import { formatGroupName, formatReceiptCount } from '../reportFormat';

export interface DaySummaryEntry extends SummaryLine {
  details: string;
}

/** The text of a day summary, which the screen, the shared image and the printout all show. */
export interface DaySummaryContent extends SummaryLines {
  title: string;
  organisationName: string;
  agentName: string;
  date: string;
  sections: { title: string; entries: DaySummaryEntry[] }[];
  /** Each reason why the office may see other totals. */
  warnings: string[];
  footnote: string;
}

interface DaySummaryContext extends Profile {
  businessDate: string;
  preparedAt: Date;
  /** False until the first pull ends, which may still bring receipts from the agent's other sign-ins. */
  isComplete: boolean;
}

function listWarnings({ pendingCount, rejectedCount }: DaySummary, isComplete: boolean): string[] {
  return [
    ...(pendingCount > 0 ? [t('reports.day.pendingCount', { count: pendingCount })] : []),
    ...(rejectedCount > 0 ? [t('reports.day.rejectedCount', { count: rejectedCount })] : []),
    ...(isComplete ? [] : [t('sync.incompleteData')]),
  ];
}

export function getDaySummaryContent(summary: DaySummary, context: DaySummaryContext): DaySummaryContent {
  const commodityEntries = summary.commodities.map((totals) => ({
    label: formatGroupName(totals.name),
    value: formatRupees(totals.netPayable),
    details: joinDetails(
      formatReceiptCount(totals.receiptCount),
      t('collections.bagCount', { count: totals.bagCount }),
      formatKg(totals.netKg),
      hasDeductions(totals) && t('reports.day.beforeDeductions', { amount: formatRupees(totals.amount) }),
    ),
  }));
  const voidEntries = summary.voidCollections.map((collection) => ({
    label: collection.receipt_no,
    value: formatKg(collection.net_kg),
    details: collection.void_reason ?? '',
  }));
  const warnings = listWarnings(summary, context.isComplete);

  return {
    title: t('reports.day.title'),
    organisationName: context.organisation.name,
    agentName: context.member.name,
    date: `${formatWeekday(context.businessDate)}, ${formatDate(context.businessDate)}`,
    ...getSummaryLines(summary.totals),
    sections: [
      { title: t('reports.dimensions.commodity'), entries: commodityEntries },
      { title: t('reports.day.voids', { total: voidEntries.length }), entries: voidEntries },
    ],
    warnings,
    footnote: joinDetails(
      warnings.length === 0 && t('reports.day.allSynced'),
      t('reports.day.preparedAt', { time: formatDateTime(context.preparedAt.toISOString()) }),
    ),
  };
}
