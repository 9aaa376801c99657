import { getRandomValues } from 'expo-crypto';
import { v7 as createTimeOrderedUuid } from 'uuid';

/** A version 7 id starts with the time, so new rows share index pages instead of changing one each. */
export function createUuid(): string {
  // Hermes has no crypto.getRandomValues, which uuid would use.
  return createTimeOrderedUuid({ random: getRandomValues(new Uint8Array(16)) });
}
