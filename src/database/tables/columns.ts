import { customType, text } from 'drizzle-orm/sqlite-core';

import { convertFromIntegerHundredths, convertToIntegerHundredths } from '../../../domain/decimal';

/** `rejected` marks a row that exists only on this device, because the server rejected its creation. */
export const syncStates = ['synced', 'pending', 'rejected'] as const;
export type SyncState = (typeof syncStates)[number];

/** The columns of every synced table. */
export const syncColumns = {
  id: text().primaryKey(),
  sync_state: text({ enum: syncStates }).notNull(),
};

/** Money or weight: a decimal string in code, and integer hundredths in SQLite, where sums are exact. */
export const hundredths = customType<{ data: string; driverData: number }>({
  dataType: () => 'integer',
  toDriver: convertToIntegerHundredths,
  fromDriver: convertFromIntegerHundredths,
});
