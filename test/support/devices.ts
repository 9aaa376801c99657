import { AxiosError } from 'axios';

import { listUnsyncedItems } from '../../src/database/queue/queueStatus';
import { saveStoredSession, loadStoredSession } from '../../src/services/session/storedSession';

export function listLocalRows(device, table) {
  return device.read((db) => db.select().from(table));
}

export function listQueue(device) {
  return device.read((db) => listUnsyncedItems(db, { offset: 0, limit: 10_000 }));
}

export function createTimeoutError() {
  return new AxiosError('Timeout', AxiosError.ETIMEDOUT);
}

/** Runs one sync in which requests to `url` time out, after reaching the server if `isDelivered`. */
export async function synchronizeWithTimeout(device, url, { isDelivered = false } = {}) {
  device.interceptRequest = async (config, send) => {
    if (config.url !== url) return send();
    if (isDelivered) await send();
    throw createTimeoutError();
  };
  await device.synchronize();
  device.interceptRequest = null;
}

/** Restarts the device with tokens that the server refuses, as it does expired ones. */
export async function invalidateTokens(device, tokenNames) {
  const { secureStorage } = device.adapters;
  const invalidTokens = Object.fromEntries(tokenNames.map((name) => [name, 'expired']));
  await saveStoredSession(secureStorage, { ...(await loadStoredSession(secureStorage)), ...invalidTokens });
  await device.restart();
}
