/** The steps of a run, as fast-check generates and shrinks them. */
import fc, { type Arbitrary } from 'fast-check';

import type { Role } from '../../../domain/permissions';

/** One member for each device. A device can later sign in as any of them. */
export const initialRoles: Role[][] = [
  ['admin'],
  ['admin'],
  ['field'],
  ['collector', 'field'],
  ['warehouse', 'logistics'],
];

const MAX_STEP_COUNT = 180;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** What happens to one request. `FaultyNetwork` describes each. */
const faultWeights = {
  none: 240,
  droppedRequest: 20,
  lostResponse: 40,
  duplicate: 40,
  delayedRequest: 30,
  errorBeforeCommit: 10,
  errorAfterCommit: 20,
  captivePortal: 10,
  expiredAccessToken: 10,
  writeInFlight: 40,
  serverCrash: 1,
};
export type Fault = keyof typeof faultWeights;

export interface SyncPlan {
  deviceIndex: number;
  /** One for each of the first requests. Later requests succeed. */
  faults: Fault[];
  /** Limits a pulled page, so that a cycle has several and can be interrupted. */
  pageSize: number | null;
  /** The app is killed after this many SQLite statements, and restarted. */
  killAfterStatementCount: number | null;
  seed: number;
}

export type Step =
  | { kind: 'write'; deviceIndex: number; seed: number }
  /** The devices sync at the same time. */
  | { kind: 'sync'; plans: SyncPlan[] }
  | { kind: 'setOnline'; deviceIndex: number; isOnline: boolean }
  | { kind: 'setClock'; deviceIndex: number; errorMs: number }
  | { kind: 'restartApp'; deviceIndex: number }
  | { kind: 'endSession'; deviceIndex: number; cause: 'signOut' | 'revocation' | 'expiry' }
  | { kind: 'switchMember'; deviceIndex: number; memberIndex: number }
  | { kind: 'deliverDelayedRequests' }
  | { kind: 'restartServer'; instanceIndex: number }
  | { kind: 'createBackup' }
  /** Restores the latest backup, or the organisation's initial data. */
  | { kind: 'restoreBackup' };

function chooseByWeight<Value>(entries: [number, Arbitrary<Value>][]): Arbitrary<Value> {
  return fc.oneof(...entries.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

function createOccasional(arbitrary: Arbitrary<number>, percent: number): Arbitrary<number | null> {
  return chooseByWeight([
    [100 - percent, fc.constant(null)],
    [percent, arbitrary],
  ]);
}

const deviceIndex = fc.nat(initialRoles.length - 1);
const seed = fc.noShrink(fc.integer({ min: 1, max: 2 ** 31 - 2 }));
const fault = chooseByWeight(
  Object.entries(faultWeights).map(([name, weight]) => [weight, fc.constant(name as Fault)]),
);

const syncPlan: Arbitrary<SyncPlan> = fc.record({
  deviceIndex,
  faults: fc.array(fault, { maxLength: 4 }),
  pageSize: createOccasional(fc.integer({ min: 4, max: 20 }), 30),
  killAfterStatementCount: createOccasional(fc.nat(60), 12),
  seed,
});
const concurrentPlans = fc.uniqueArray(syncPlan, {
  minLength: 2,
  maxLength: 5,
  selector: (plan) => plan.deviceIndex,
});
const errorMs = fc.oneof(
  fc.constant(0),
  fc.integer({ min: -7_200_000, max: 7_200_000 }),
  fc.integer({ min: -YEAR_MS, max: YEAR_MS }),
);
const cause = fc.constantFrom('signOut', 'revocation', 'expiry');

const step = chooseByWeight<Step>([
  [680, fc.record({ kind: fc.constant('write'), deviceIndex, seed })],
  [160, fc.record({ kind: fc.constant('sync'), plans: fc.tuple(syncPlan) })],
  [40, fc.record({ kind: fc.constant('sync'), plans: concurrentPlans })],
  [12, fc.record({ kind: fc.constant('setOnline'), deviceIndex, isOnline: fc.constant(false) })],
  [40, fc.record({ kind: fc.constant('setOnline'), deviceIndex, isOnline: fc.constant(true) })],
  [20, fc.record({ kind: fc.constant('setClock'), deviceIndex, errorMs })],
  [8, fc.record({ kind: fc.constant('restartApp'), deviceIndex })],
  [8, fc.record({ kind: fc.constant('endSession'), deviceIndex, cause })],
  [3, fc.record({ kind: fc.constant('switchMember'), deviceIndex, memberIndex: deviceIndex })],
  [20, fc.record({ kind: fc.constant('deliverDelayedRequests') })],
  [1, fc.record({ kind: fc.constant('restartServer'), instanceIndex: fc.nat(1) })],
  [6, fc.record({ kind: fc.constant('createBackup') })],
  [3, fc.record({ kind: fc.constant('restoreBackup') })],
]);

export const scenario = fc.record({
  seed,
  steps: fc.array(step, { maxLength: MAX_STEP_COUNT, size: 'max' }),
});
export interface Scenario {
  seed: number;
  steps: Step[];
}
