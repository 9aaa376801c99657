import { z } from 'zod';

import type { SecureStorage } from '../../device/deviceAdapters';

const STORAGE_KEY = 'session';

const storedSessionSchema = z.object({
  memberId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Stored so that a restart without a network does not let a deactivated member continue. */
  isDeactivated: z.boolean(),
});
export type StoredSession = z.output<typeof storedSessionSchema>;

export async function loadStoredSession(storage: SecureStorage): Promise<StoredSession | null> {
  const json = await storage.getItem(STORAGE_KEY);
  return json === null ? null : storedSessionSchema.parse(JSON.parse(json));
}

export function saveStoredSession(storage: SecureStorage, session: StoredSession): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(session));
}

export function deleteStoredSession(storage: SecureStorage): Promise<void> {
  return storage.deleteItem(STORAGE_KEY);
}
