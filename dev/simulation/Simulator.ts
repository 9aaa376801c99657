import fc from 'fast-check';
import type { Pool } from 'pg';

import { getOperationKey } from '../../domain/sync/operation';
import { Backend } from '../backend/Backend';
import { type Counts, type History, isSuccess } from './model/History';
import { type Scenario, scenario } from './model/scenario';
import { createDatabasePool } from './model/ServerDatabase';
import { SimulationRun } from './model/SimulationRun';

export interface RunReport {
  seed: number;
  /** The trace of the run and the violated invariant; null when the run passed. */
  failure: string | null;
  /** Keyed by the operation, a space and the item's last outcome. */
  itemCounts: Counts;
  eventCounts: Counts;
}

function countItems({ itemsById }: History): Counts {
  const counts: Counts = {};
  for (const item of itemsById.values()) {
    const outcome = (item.answers.find(isSuccess) ?? item.answers.at(-1))?.outcome ?? 'unanswered';
    const key = `${getOperationKey(item)} ${outcome}`;
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

function describeFailure(seed: number, { trace, violations }: History, error: unknown): string {
  return [
    ...trace,
    ...violations,
    error instanceof Error ? error.stack : String(error),
    `Seed ${seed} failed. Replay it, and add --shrink for the fewest steps that fail:`,
    `  npm run test:simulation -- --seed ${seed} --runs 1`,
  ].join('\n');
}

/** Two server instances on one temporary database, on which runs take turns. */
export class Simulator {
  private constructor(
    private readonly backend: Backend,
    private readonly pool: Pool,
  ) {}

  static async start(): Promise<Simulator> {
    const backend = await Backend.startTemporary();
    await backend.startInstance();
    return new Simulator(backend, createDatabasePool(backend.databaseUrl));
  }

  /** Runs the scenario that `seed` generates. With `shrinks`, a failure is that of a minimal scenario. */
  async runSeed(seed: number, shrinks = false): Promise<RunReport> {
    const report: RunReport = { seed, failure: null, itemCounts: {}, eventCounts: {} };
    const executeScenario = async (generatedScenario: Scenario): Promise<boolean> => {
      const run = new SimulationRun(this.backend, this.pool, generatedScenario);
      try {
        await run.execute();
        return true;
      } catch (error) {
        report.failure = describeFailure(seed, run.history, error);
        return false;
      } finally {
        report.itemCounts = countItems(run.history);
        report.eventCounts = { ...run.history.eventCounts, request: run.network.requestCount };
      }
    };
    const parameters = { seed, numRuns: 1, unbiased: true, endOnFailure: !shrinks };
    const { failed, errorInstance } = await fc.check(fc.asyncProperty(scenario, executeScenario), parameters);
    if (failed) report.failure ??= String(errorInstance);
    return report;
  }

  async stop(): Promise<void> {
    await this.pool.end();
    await this.backend.destroy();
  }
}
