/** `npm run test:simulation -- [--runs N] [--seed FIRST] [--workers N] [--shrink]` */
import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { buildServer } from '../backend/Backend';
import type { Counts } from './model/History';
import type { RunRequest } from './simulationWorker';
import type { RunReport } from './Simulator';

const PROGRESS_RUN_COUNT = 25;
/** Each worker has two server instances, whose connections must fit PostgreSQL's default limit of 100. */
const MAX_DEFAULT_WORKER_COUNT = 4;

const countSchema = z.coerce.number().int().min(1);
const optionsSchema = z.object({
  runs: countSchema.default(100),
  seed: countSchema.default(() => randomInt(1, 1_000_000_000)),
  workers: countSchema.default(Math.min(availableParallelism(), MAX_DEFAULT_WORKER_COUNT)),
  shrink: z.boolean().default(false),
});

/** Runs requests from the shared list in a new process, until the list is empty. */
async function runWorker(requests: RunRequest[], onReport: (report: RunReport) => void): Promise<void> {
  const worker = fork(path.join(__dirname, 'simulationWorker.ts'));
  const sendNextRequest = (): void => {
    const request = requests.shift();
    if (request) worker.send(request);
    else worker.disconnect();
  };
  worker.on('message', (report: RunReport) => {
    onReport(report);
    sendNextRequest();
  });
  sendNextRequest();
  const [exitCode] = await once(worker, 'exit');
  if (exitCode !== 0) throw new Error(`A simulation worker exited with code ${exitCode}`);
}

function sumCounts(countsOfRuns: Counts[]): Counts {
  const totals: Counts = {};
  for (const [key, count] of countsOfRuns.flatMap((counts) => Object.entries(counts))) {
    totals[key] = (totals[key] ?? 0) + count;
  }
  return Object.fromEntries(Object.entries(totals).sort());
}

function printCounts(reports: RunReport[]): void {
  const rowsByOperation: Record<string, Counts> = {};
  const countsByErrorCode: Counts = {};
  for (const [key, count] of Object.entries(sumCounts(reports.map((report) => report.itemCounts)))) {
    const [operation = '', outcome = ''] = key.split(' ');
    const row = (rowsByOperation[operation] ??= { applied: 0, superseded: 0, rejected: 0, unanswered: 0 });
    const column = outcome in row ? outcome : 'rejected';
    row[column] = (row[column] ?? 0) + count;
    if (column === 'rejected') countsByErrorCode[outcome] = (countsByErrorCode[outcome] ?? 0) + count;
  }
  console.table(rowsByOperation);
  console.log('Rejections:', countsByErrorCode);
  console.log('Faults and events:', sumCounts(reports.map((report) => report.eventCounts)));
}

async function runSimulation(): Promise<void> {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    options: { runs: text, seed: text, workers: text, shrink: { type: 'boolean' } },
  });
  const { runs, seed, workers, shrink } = optionsSchema.parse(values);
  console.log(`Running seeds ${seed} to ${seed + runs - 1}`);
  await buildServer();

  const requests = Array.from({ length: runs }, (_, index) => ({ seed: seed + index, shrinks: shrink }));
  const reports: RunReport[] = [];
  const startTime = performance.now();
  const formatDuration = (): string => `${Math.round((performance.now() - startTime) / 1000)} s`;
  const recordReport = (report: RunReport): void => {
    reports.push(report);
    if (report.failure) console.error(report.failure);
    if (reports.length % PROGRESS_RUN_COUNT === 0)
      console.log(`${reports.length} runs in ${formatDuration()}`);
  };
  await Promise.all(Array.from({ length: Math.min(workers, runs) }, () => runWorker(requests, recordReport)));

  printCounts(reports);
  const failedSeeds = reports.filter((report) => report.failure).map((report) => report.seed);
  console.log(`${reports.length - failedSeeds.length} of ${runs} runs passed in ${formatDuration()}`);
  if (failedSeeds.length > 0) throw new Error(`Failed seeds: ${failedSeeds.join(', ')}`);
}

runSimulation().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
