import { readFileSync } from 'node:fs';
import path from 'node:path';

export const BASELINE_SCRIPT = readFileSync(path.join(__dirname, '../fixtures/baselineDevice.sql'), 'utf8');

// These values belong to the rows of the two baseline files.
const MEMBER_ID = '8efc2868-fa41-4b4a-a252-a229ef0aec25';
const REFRESH_TOKEN = 'baseline-refresh-token';
export const UNSENT_PHOTO_ID = '3b3474be-560a-482b-8cb4-27aa5aa33462';

/** Writes what the first version of the app left on a device: its database, session and unsent photo. */
export async function installBaselineFiles(adapters, photoContent = new Uint8Array()) {
  const connection = await adapters.openDatabase(`member-${MEMBER_ID}.db`);
  await connection.executeScript(BASELINE_SCRIPT);
  await connection.close();
  await adapters
    .openFileStore('documents', `photos-${MEMBER_ID}`)
    .write(`${UNSENT_PHOTO_ID}.jpg`, photoContent);
  await adapters.secureStorage.setItem(
    'session',
    JSON.stringify({
      memberId: MEMBER_ID,
      accessToken: 'expired',
      refreshToken: REFRESH_TOKEN,
      isDeactivated: false,
    }),
  );
}
