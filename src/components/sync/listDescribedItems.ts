import { getOperationKey } from '../../../domain/sync/operation';
import type { Db } from '../../database/LocalDatabase';
import { listUnsyncedItems, type UnsyncedItem } from '../../database/queue/queueStatus';
import type { Page } from '../../database/sqlHelpers';
import type { ItemDescriber, ItemDescription } from './itemDescriber';
import { itemDescribers } from './itemDescribers';

export interface DescribedItem {
  item: UnsyncedItem;
  description: ItemDescription;
}

interface QueuedWrite {
  table: string;
  op: string;
  action: string;
  payload: { id: string };
}

export function getItemDescriber(item: QueuedWrite): ItemDescriber {
  const operationKey = getOperationKey(item);
  const describer = itemDescribers.find((candidate) => candidate.operationKey === operationKey);
  if (!describer) throw new Error(`No item describer is registered for ${operationKey}`);
  return describer;
}

export async function describeItem(db: Db, item: QueuedWrite): Promise<ItemDescription> {
  return getItemDescriber(item).describe(db, item.payload);
}

export async function listDescribedItems(db: Db, page: Page): Promise<DescribedItem[]> {
  const describedItems: DescribedItem[] = [];
  for (const item of await listUnsyncedItems(db, page))
    describedItems.push({ item, description: await describeItem(db, item) });
  return describedItems;
}
