import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  copyDatabase,
  createDatabaseIfMissing,
  dropDatabase,
  getConfiguredDatabaseUrl,
  getDatabaseName,
  replaceDatabaseName,
} from './databases';
import { SERVER_DIRECTORY } from './paths';
import { findFreePort, LOOPBACK_HOST } from './ports';
import { ServerInstance } from './ServerInstance';
import { SmtpInbox } from './SmtpInbox';

const runFile = promisify(execFile);

/** Paths are relative to `SERVER_DIRECTORY`. */
const WATCH_ARGUMENTS = [
  'node_modules/tsx/dist/cli.mjs',
  'watch',
  '--clear-screen=false',
  '--include=src',
  '--include=../domain',
  '--exclude=dist/**',
  '../dev/backend/runServerBuild.ts',
];

interface BackendOptions {
  databaseUrl: string;
  host: string;
  port: number;
  /** Rebuilds and restarts the server when its source changes. */
  watchesSource: boolean;
}

/** Builds the server and its operator command. Run it once before starting any backend. */
export async function buildServer(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  await runFile('npm', ['run', 'build'], { cwd: SERVER_DIRECTORY, shell: process.platform === 'win32' });
}

/** The real server in child processes, with its database and a local SMTP inbox. */
export class Backend {
  readonly inbox = new SmtpInbox();
  readonly databaseUrl: string;
  readonly apiUrl: string;
  readonly photoDirectory: string;
  /** The first one serves `apiUrl`. */
  readonly instances: ServerInstance[] = [];
  /** A new secret ends no session: refresh tokens do not depend on it. */
  private readonly authSecret = randomBytes(32).toString('hex');
  private smtpUrl = '';

  private constructor(private readonly options: BackendOptions) {
    this.databaseUrl = options.databaseUrl;
    this.photoDirectory = path.join(SERVER_DIRECTORY, '.data', getDatabaseName(options.databaseUrl));
    this.apiUrl = `http://${LOOPBACK_HOST}:${options.port}`;
  }

  static async start(options: BackendOptions): Promise<Backend> {
    const backend = new Backend(options);
    await createDatabaseIfMissing(options.databaseUrl);
    await backend.runOperatorCommand(['migrate']);
    backend.smtpUrl = await backend.inbox.start();
    await backend.startInstance(options.port);
    return backend;
  }

  /** Starts a backend on a free port and a new database, which `destroy` drops. It is a copy of `templateUrl`, if given. */
  static async startTemporary(templateUrl?: string): Promise<Backend> {
    const databaseUrl = replaceDatabaseName(
      getConfiguredDatabaseUrl(),
      `kothar_test_${randomBytes(6).toString('hex')}`,
    );
    if (templateUrl) await copyDatabase(templateUrl, databaseUrl);
    return Backend.start({
      databaseUrl,
      host: LOOPBACK_HOST,
      port: await findFreePort(),
      watchesSource: false,
    });
  }

  /** Returns the command's standard output. */
  async runOperatorCommand(args: string[]): Promise<string> {
    const environment = { ...process.env, DATABASE_URL: this.databaseUrl };
    return (
      await runFile(process.execPath, ['dist/operator.js', ...args], {
        cwd: SERVER_DIRECTORY,
        env: environment,
      })
    ).stdout;
  }

  async stop(): Promise<void> {
    await Promise.all(this.instances.map((instance) => instance.stop()));
    await this.inbox.stop();
  }

  async destroy(): Promise<void> {
    await this.stop();
    await dropDatabase(this.databaseUrl);
    rmSync(this.photoDirectory, { recursive: true, force: true });
  }

  /** Starts one more server process on the same database and photo directory. */
  async startInstance(port?: number): Promise<ServerInstance> {
    const { host, watchesSource } = this.options;
    const nodeArguments = watchesSource ? WATCH_ARGUMENTS : ['dist/main.js'];
    const environment = {
      ...process.env,
      DATABASE_URL: this.databaseUrl,
      HOST: host,
      AUTH_SECRET: this.authSecret,
      SMTP_URL: this.smtpUrl,
      PHOTO_DIRECTORY: this.photoDirectory,
      MAIL_FROM: 'kothar@example.org',
      SMS_GATEWAY_ADDRESS: '{phone}@sms.example.org',
      OTP_HOURLY_LIMIT: '1000',
      LOG_LEVEL: 'warn',
    };
    const instance = new ServerInstance(nodeArguments, environment, port ?? (await findFreePort()));
    this.instances.push(instance);
    await instance.start();
    return instance;
  }
}
