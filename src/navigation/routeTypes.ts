import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

import type { Permission } from '../../domain/permissions';
import type { CollectionParamList } from '../components/collections/collectionRoutes';
import type { ExportParamList } from '../components/exports/exportRoutes';
import type { ImportParamList } from '../components/farmerImport/importRoutes';
import type { FarmerParamList } from '../components/farmers/farmerRoutes';
import type { FarmParamList } from '../components/farms/farmRoutes';
import type { AdministrationParamList } from '../components/members/administrationRoutes';
import type { PaymentParamList } from '../components/payments/paymentRoutes';
import type { ReportParamList, ReportsTabParams } from '../components/reports/reportRoutes';
import type { SettingsParamList } from '../components/settings/settingsRoutes';
import type { StockParamList } from '../components/stock/stockRoutes';
import type { TripParamList } from '../components/trips/tripRoutes';

export type TabParamList = {
  Home: undefined;
  Reports: ReportsTabParams | undefined;
  Sync: undefined;
  Profile: undefined;
};

export type MainParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NotFound: undefined;
} & FarmerParamList &
  ImportParamList &
  AdministrationParamList &
  FarmParamList &
  CollectionParamList &
  SettingsParamList &
  StockParamList &
  TripParamList &
  PaymentParamList &
  ReportParamList &
  ExportParamList;

export type RouteName = keyof MainParamList;
export type ScreenProps<Name extends RouteName> = StackScreenProps<MainParamList, Name>;
export type MainNavigation = StackNavigationProp<MainParamList>;

export interface RouteDefinition<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** The deep link, after `kothar://`. */
  path: string;
  /** What the route guard requires; null opens the route to every member. */
  permission: Permission | null;
}

export type RouteDefinitions<Names extends RouteName> = { [Name in Names]: RouteDefinition<Name> };

export function useMainNavigation(): MainNavigation {
  return useNavigation<MainNavigation>();
}
