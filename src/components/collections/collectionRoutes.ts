import type { RouteDefinitions } from '../../navigation/routeTypes';
import { CollectionListScreen } from './CollectionListScreen';
import { CollectionFormScreen } from './form/CollectionFormScreen';
import { ReceiptScreen } from './receipt/ReceiptScreen';
import { VoidCollectionScreen } from './receipt/VoidCollectionScreen';

export type CollectionParamList = {
  CollectionList: undefined;
  CollectionForm: { farmerId?: string } | undefined;
  Receipt: { collectionId: string; isNewlyIssued?: boolean };
  VoidCollection: { collectionId: string };
};

export const collectionRoutes: RouteDefinitions<keyof CollectionParamList> = {
  CollectionList: { component: CollectionListScreen, path: 'collections', permission: 'recordCollections' },
  CollectionForm: {
    component: CollectionFormScreen,
    path: 'collections/new',
    permission: 'recordCollections',
  },
  Receipt: { component: ReceiptScreen, path: 'collections/:collectionId', permission: null },
  VoidCollection: {
    component: VoidCollectionScreen,
    path: 'collections/:collectionId/void',
    permission: 'recordCollections',
  },
};
