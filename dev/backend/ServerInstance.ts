import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

import { SERVER_DIRECTORY } from './paths';
import { LOOPBACK_HOST, waitUntilResponding } from './ports';

/** One server process. It keeps its port and environment across restarts. */
export class ServerInstance {
  readonly apiUrl: string;
  private serverProcess: ChildProcess | undefined;

  constructor(
    private readonly nodeArguments: string[],
    private readonly environment: NodeJS.ProcessEnv,
    private readonly port: number,
  ) {
    this.apiUrl = `http://${LOOPBACK_HOST}:${port}`;
  }

  get processId(): number | undefined {
    return this.serverProcess?.pid;
  }

  async start(): Promise<void> {
    this.serverProcess = spawn(process.execPath, this.nodeArguments, {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: { ...this.environment, PORT: String(this.port) },
    });
    await waitUntilResponding(`${this.apiUrl}/health`);
  }

  /** SIGTERM lets the requests in progress finish, and SIGKILL is a crash. */
  async stop(signal: 'SIGTERM' | 'SIGKILL' = 'SIGTERM'): Promise<void> {
    if (this.serverProcess?.kill(signal)) await once(this.serverProcess, 'exit');
  }

  async restart(signal?: 'SIGTERM' | 'SIGKILL'): Promise<void> {
    await this.stop(signal);
    await this.start();
  }
}
