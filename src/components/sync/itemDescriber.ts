import { getOperationKey, type SyncOperation } from '../../../domain/sync/operation';
import type { Db } from '../../database/LocalDatabase';
import type { MainNavigation } from '../../navigation/routeTypes';
import type { ArtName } from '../common/Art';

/** A queued item in the user's words. */
export interface ItemDescription {
  art: ArtName;
  title: string;
  summary: string;
  /** With `summary`, enough to enter the record again by hand. */
  details?: string;
  /** Opens the form that corrects a rejected item. Without it, the item can only be retried unchanged. */
  openEditor?: (navigation: MainNavigation) => void;
}

export type DescribeItem<Payload> = (db: Db, payload: Payload) => ItemDescription | Promise<ItemDescription>;

export interface ItemDescriber {
  operationKey: string;
  permission: SyncOperation['permission'];
  describe: DescribeItem<{ id: string }>;
}

export function defineItemDescriber<Payload extends { id: string }>(
  operation: SyncOperation<Payload>,
  describe: DescribeItem<Payload>,
): ItemDescriber {
  // A queued payload was validated by the schema of its operation.
  return {
    operationKey: getOperationKey(operation),
    permission: operation.permission,
    describe: (db, payload) => describe(db, payload as Payload),
  };
}
