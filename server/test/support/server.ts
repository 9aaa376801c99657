import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import supertest from 'supertest';
import { afterAll, beforeEach, inject } from 'vitest';

import { loadServerConfig } from '../../src/config';
import { createApp } from '../../src/createApp';
import { createRequestPool } from '../../src/database/pool';
import { createLogger } from '../../src/logger';

/** Mail to this domain is refused by the test SMTP server. */
export const UNDELIVERABLE_DOMAIN = 'undeliverable.example';

export const sentMessages = [];
export const logLines = [];

const smtpServer = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo({ address }, _session, callback) {
    callback(address.endsWith(UNDELIVERABLE_DOMAIN) ? new Error(`No mailbox ${address}`) : undefined);
  },
  async onData(stream, { envelope }, callback) {
    const [, code] = /(\d{6}) is your/.exec(await text(stream));
    sentMessages.push({ recipient: envelope.rcptTo[0].address, code });
    callback();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

let clockOffsetMs = 0;

export function getServerTime() {
  return new Date(Date.now() + clockOffsetMs);
}

export function advanceClock(seconds) {
  clockOffsetMs += seconds * 1000;
}

export const serverEnvironment = {
  DATABASE_URL: inject('databaseUrl'),
  AUTH_SECRET: 'a-secret-that-only-the-tests-use!',
  SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
  PHOTO_DIRECTORY: mkdtempSync(path.join(tmpdir(), 'kothar-photos-')),
  MAIL_FROM: 'kothar@example.org',
  SMS_GATEWAY_ADDRESS: '{phone}@sms.example',
};
const config = loadServerConfig(serverEnvironment);

export const pool = createRequestPool(config);

export const dependencies = {
  pool,
  config,
  getCurrentTime: getServerTime,
  logger: createLogger('info', { write: (line) => logLines.push(line) }),
};

const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
await once(httpServer, 'listening');
export const api = supertest(httpServer);

beforeEach(() => {
  clockOffsetMs = 0;
  logLines.length = 0;
});

afterAll(async () => {
  httpServer.close();
  smtpServer.close();
  rmSync(dependencies.config.PHOTO_DIRECTORY, { recursive: true });
  await pool.end();
});
