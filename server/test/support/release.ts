/** Builds the server outside the repository, as an operator would, and runs the build as child processes. */
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

import supertest from 'supertest';
import { afterAll, onTestFinished, vi } from 'vitest';

import packageJson from '../../package.json';
import { serverEnvironment } from './server';

const runFile = promisify(execFile);
const rootDirectory = mkdtempSync(path.join(tmpdir(), 'kothar-release-'));
const releaseDirectory = path.join(rootDirectory, 'server');
const packageDirectory = path.join(releaseDirectory, 'node_modules');

/** Leaves the build, the migrations and the packages under `dependencies`, and no source. */
async function buildRelease() {
  for (const entry of ['domain', 'server/src', 'server/migrations', 'server/package.json']) {
    cpSync(path.join('..', entry), path.join(rootDirectory, entry), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), packageDirectory);
  await runFile('npm', ['run', 'build'], { cwd: releaseDirectory });

  for (const entry of ['domain', 'server/src', 'server/node_modules']) {
    rmSync(path.join(rootDirectory, entry), { recursive: true });
  }
  for (const name of Object.keys(packageJson.dependencies)) {
    const linkPath = path.join(packageDirectory, name);
    mkdirSync(path.dirname(linkPath), { recursive: true });
    symlinkSync(path.resolve('node_modules', name), linkPath);
  }
}

await buildRelease();
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function waitUntil(condition) {
  return vi.waitUntil(condition, { timeout: 20_000, interval: 20 });
}

export async function runOperatorCommand(databaseUrl, args) {
  const options = { cwd: releaseDirectory, env: { DATABASE_URL: databaseUrl } };
  return (await runFile(process.execPath, ['dist/operator.js', ...args], options)).stdout;
}

/** Spawns the server for the current test. `exit` resolves with its exit code and standard error. */
export function spawnServer(environmentOverrides = {}) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: releaseDirectory,
    env: { ...serverEnvironment, HOST: '127.0.0.1', PORT: '0', ...environmentOverrides },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const logEntries = [];
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));

  return {
    sendSignal: (signal) => child.kill(signal),
    waitForLogEntry: (message) => waitUntil(() => logEntries.find((entry) => entry.msg === message)),
    exit: Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[exitCode], errorOutput]) => ({
      exitCode,
      errorOutput,
    })),
  };
}

/** Spawns the server and resolves when it listens. */
export async function startServer(environmentOverrides) {
  const server = spawnServer(environmentOverrides);
  const { address } = await server.waitForLogEntry('Listening');
  const api = supertest(`http://127.0.0.1:${address.port}`);
  const pushItems = (member, ...items) =>
    api.post('/sync').auth(member.accessToken, { type: 'bearer' }).send({ items });
  return { ...server, api, pushItems };
}
