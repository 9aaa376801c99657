import type { Period } from '../../../domain/reports/period';
import type { HarvestFilter } from '../../database/repositories/reports/harvestReports';
import type { RouteDefinitions } from '../../navigation/routeTypes';
import { BreakdownScreen } from './collections/BreakdownScreen';
import { ReportCollectionsScreen } from './collections/ReportCollectionsScreen';
import { DayReceiptsScreen } from './daySummary/DayReceiptsScreen';
import { DaySummaryScreen } from './daySummary/DaySummaryScreen';
import { ExpectedHarvestsScreen } from './harvest/ExpectedHarvestsScreen';
import type { BreakdownParams, CollectionsParams, MovementsParams, TransitLossParams } from './reportParams';
import type { ReportSection } from './SectionTabs';
import { ReportMovementsScreen } from './stock/ReportMovementsScreen';
import { TransitLossesScreen } from './stock/TransitLossesScreen';

export type ReportsTabParams = { section?: ReportSection; period?: Period | 'custom' };

export type ReportParamList = {
  ReportBreakdown: BreakdownParams;
  ReportCollections: CollectionsParams;
  ReportMovements: MovementsParams;
  TransitLosses: TransitLossParams;
  ExpectedHarvests: HarvestFilter;
  DaySummary: undefined;
  DayReceipts: { date: string };
};

const permission = 'readReports';

export const reportRoutes: RouteDefinitions<keyof ReportParamList> = {
  ReportBreakdown: { component: BreakdownScreen, path: 'reports/breakdown', permission },
  ReportCollections: { component: ReportCollectionsScreen, path: 'reports/collections', permission },
  ReportMovements: { component: ReportMovementsScreen, path: 'reports/movements', permission },
  TransitLosses: { component: TransitLossesScreen, path: 'reports/transit-losses', permission },
  ExpectedHarvests: { component: ExpectedHarvestsScreen, path: 'reports/harvests', permission },
  DaySummary: { component: DaySummaryScreen, path: 'day-summary', permission: 'recordCollections' },
  DayReceipts: {
    component: DayReceiptsScreen,
    path: 'day-summary/receipts',
    permission: 'recordCollections',
  },
};
