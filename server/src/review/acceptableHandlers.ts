import type { ErrorCode } from '../../../domain/errors';
import { getOperationKey } from '../../../domain/sync/operation';
import { voidCollectionHandler } from '../collections/collectionsTable';
import { recordCollectionHandler } from '../collections/recordCollectionHandler';
import { saveFarmerHandler } from '../farmers/farmersTable';
import { saveSeasonHandler } from '../farms/cropSeasonsTable';
import { saveFarmHandler } from '../farms/farmsTable';
import { recordObservationHandler } from '../observations/observationsTable';
import { recordCorrectionHandler, reverseEntryHandler } from '../payments/ledgerEntriesTable';
import { recordPaymentHandler } from '../payments/recordPaymentHandler';
import type { SyncHandler } from '../sync/syncTable';

/** These record an event that cannot be entered again, so any rejection reaches the admin. */
const eventHandlers = [
  recordCollectionHandler,
  voidCollectionHandler,
  recordObservationHandler,
  recordPaymentHandler,
];

/**
 * Those events depend on these rows, or are amended by them: a payment accepted without its reversal would
 * understate the dues. Their author corrects them, unless they have lost the permission.
 */
const relatedHandlers = [
  saveFarmerHandler,
  saveFarmHandler,
  saveSeasonHandler,
  recordCorrectionHandler,
  reverseEntryHandler,
];

export function isKeptForReview(handler: SyncHandler, errorCode: ErrorCode): boolean {
  const isBeyondAuthor = errorCode === 'permission_denied' || errorCode === 'dependency_rejected';
  return eventHandlers.includes(handler) || (isBeyondAuthor && relatedHandlers.includes(handler));
}

export function getAcceptableHandler(operationKey: string): SyncHandler {
  const handler = [...eventHandlers, ...relatedHandlers].find(
    ({ operation }) => getOperationKey(operation) === operationKey,
  );
  if (!handler) throw new Error(`No acceptable handler has the operation key ${operationKey}`);
  return handler;
}
