import type { RouteDefinitions } from '../../navigation/routeTypes';
import { ObservationDetailScreen } from '../observations/ObservationDetailScreen';
import { ObservationFormScreen } from '../observations/ObservationFormScreen';
import { ObservationListScreen } from '../observations/ObservationListScreen';
import { SeasonDetailScreen } from '../seasons/SeasonDetailScreen';
import { SeasonFormScreen } from '../seasons/SeasonFormScreen';
import { FarmDetailScreen } from './FarmDetailScreen';
import { FarmFormScreen } from './FarmFormScreen';
import { FarmListScreen } from './FarmListScreen';
import { FarmMapScreen } from './FarmMapScreen';

export type FarmParamList = {
  FarmList: undefined;
  FarmMap: undefined;
  FarmDetail: { farmId: string };
  FarmForm: { farmId?: string; farmerId?: string } | undefined;
  SeasonDetail: { seasonId: string };
  SeasonForm: { farmId: string; seasonId?: string };
  ObservationList: { farmId?: string } | undefined;
  ObservationDetail: { observationId: string };
  ObservationForm: { farmId?: string } | undefined;
};

const permission = 'manageFarms';

export const farmRoutes: RouteDefinitions<keyof FarmParamList> = {
  FarmList: { component: FarmListScreen, path: 'farms', permission },
  FarmMap: { component: FarmMapScreen, path: 'farms/map', permission },
  FarmDetail: { component: FarmDetailScreen, path: 'farms/:farmId', permission },
  FarmForm: { component: FarmFormScreen, path: 'farms/form', permission },
  SeasonDetail: { component: SeasonDetailScreen, path: 'seasons/:seasonId', permission },
  SeasonForm: { component: SeasonFormScreen, path: 'farms/:farmId/season', permission },
  ObservationList: { component: ObservationListScreen, path: 'observations', permission },
  ObservationDetail: { component: ObservationDetailScreen, path: 'observations/:observationId', permission },
  ObservationForm: { component: ObservationFormScreen, path: 'observations/new', permission },
};
