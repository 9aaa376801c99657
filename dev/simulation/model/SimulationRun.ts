import assert from 'node:assert/strict';

import type { Pool } from 'pg';
import { NIL } from 'uuid';

import { deriveId } from '../../../domain/stock/movement';
import { agentShortId } from '../../../src/database/repositories/profileRepository';
import type { Backend } from '../../backend/Backend';
import { generateLogin } from '../../backend/organisations';
import { SeededRandom } from '../../demo/SeededRandom';
import { initialDataCommand } from '../commands/initialDataCommand';
import { discardCommand } from '../commands/writeCommands';
import { assertBalancesMatch, assertStockConsistent } from '../invariants/balances';
import { assertDeviceMatchesServer, assertQueueEmpty } from '../invariants/convergence';
import { assertItemsAccountedFor, assertServerMatchesHistory } from '../invariants/records';
import { FaultyNetwork } from './FaultyNetwork';
import { History } from './History';
import { FAULTLESS_SYNC, ModelDevice } from './ModelDevice';
import { initialRoles, type Scenario, type Step } from './scenario';
import { ServerDatabase, type SimulatedMember } from './ServerDatabase';

const MAX_SETTLING_ROUND_COUNT = 12;

function getAt<Item>(items: Item[], index: number): Item {
  const item = items[index];
  assert(item, `There is no item at index ${index}`);
  return item;
}

/** Runs one scenario in a new organisation, then ends the faults and checks the invariants. */
export class SimulationRun {
  readonly history = new History();
  readonly network: FaultyNetwork;

  private readonly database: ServerDatabase;
  private readonly members: SimulatedMember[];
  private readonly devices: ModelDevice[];
  /** Members who have used a device, and whose file on it is still to be checked. */
  private readonly formerMembers = new Map<ModelDevice, Set<SimulatedMember>>();
  private backupVersion = 0;

  constructor(
    private readonly backend: Backend,
    pool: Pool,
    private readonly scenario: Scenario,
  ) {
    const { history } = this;
    const network = new FaultyNetwork(backend.instances, history);
    const createId = (name: string): string => deriveId(NIL, `${scenario.seed} ${name}`);
    this.network = network;
    this.database = new ServerDatabase(pool);
    this.members = initialRoles.map((roles, index) => ({
      ...generateLogin(`member ${index}`),
      id: createId(`member ${index}`),
      roles,
    }));
    this.devices = this.members.map((member, index) => {
      const name = `device ${index}`;
      return new ModelDevice({ name, idNamespace: createId(name), backend, network, history }, member);
    });
  }

  async execute(): Promise<void> {
    try {
      await this.setUpOrganisation();
      for (const step of this.scenario.steps) {
        await this.executeStep(step);
        await this.network.waitUntilInstancesRun();
      }
      for (const device of this.devices) device.isOnline = true;
      await this.network.deliverDelayedRequests();
      do await this.checkInvariants();
      while (await this.switchToFormerMembers());
    } finally {
      for (const device of this.devices) await device.app.destroy();
    }
    assert.deepEqual(this.history.violations, []);
  }

  private async setUpOrganisation(): Promise<void> {
    await this.database.createOrganisation(this.members);
    await Promise.all(this.devices.map((device) => device.signInIfNeeded()));
    const adminDevice = getAt(this.devices, 0);
    await adminDevice.synchronize(FAULTLESS_SYNC);
    assert(await adminDevice.runCommand(initialDataCommand, new SeededRandom(this.scenario.seed)));
    for (const device of this.devices) await device.synchronize(FAULTLESS_SYNC);
    await this.createBackup();
  }

  private async createBackup(): Promise<void> {
    if (this.scenario.steps.some((step) => step.kind === 'restoreBackup')) {
      this.backupVersion = await this.database.createBackup();
    }
  }

  private async executeStep(step: Step): Promise<void> {
    if (step.kind !== 'write' && step.kind !== 'sync')
      this.history.recordEvent(step.kind, JSON.stringify(step));
    switch (step.kind) {
      case 'sync': {
        // Sign-ins come first and in turn, because a member has one sign-in code at a time.
        const syncs = [];
        for (const plan of step.plans) {
          const device = getAt(this.devices, plan.deviceIndex);
          if (await device.signInIfNeeded()) syncs.push({ device, plan });
        }
        const outcomes = await Promise.allSettled(syncs.map(({ device, plan }) => device.synchronize(plan)));
        for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
        return;
      }
      case 'deliverDelayedRequests':
        return this.network.deliverDelayedRequests();
      case 'restartServer':
        return this.network.restartInstance(step.instanceIndex, 'SIGTERM');
      case 'createBackup':
        return this.createBackup();
      case 'restoreBackup':
        await this.database.restoreBackup();
        await this.backend.runOperatorCommand(['finish-restore']);
        return this.history.deleteAnswersAfter(this.backupVersion);
      default:
        return this.executeDeviceStep(getAt(this.devices, step.deviceIndex), step);
    }
  }

  private async executeDeviceStep(
    device: ModelDevice,
    step: Extract<Step, { deviceIndex: number }>,
  ): Promise<void> {
    switch (step.kind) {
      case 'write':
        if (await device.signInIfNeeded()) await device.writeRandomRecord(step.seed);
        return;
      case 'setOnline':
        device.isAccessTokenExpired ||= !device.isOnline;
        device.isOnline = step.isOnline;
        return;
      case 'setClock':
        device.app.clockErrorMs = step.errorMs;
        return;
      case 'restartApp':
        return device.app.restart();
      case 'switchMember':
        return this.switchMember(device, getAt(this.members, step.memberIndex));
      case 'endSession': {
        if (step.cause === 'signOut' || !device.isSignedIn) return device.app.sessionManager.signOut();
        const column = step.cause === 'expiry' ? 'refresh_expires_at' : 'revoked_at';
        const shortId = await device.app.read(agentShortId.get);
        await this.database.updateRows('devices', `${column} = now()`, `agent_short_id = '${shortId}'`);
        device.isAccessTokenExpired = true;
      }
    }
  }

  private async switchMember(device: ModelDevice, member: SimulatedMember): Promise<void> {
    const formerMembers = (this.formerMembers.get(device) ?? new Set()).add(device.member);
    formerMembers.delete(member);
    this.formerMembers.set(device, formerMembers);
    await device.app.sessionManager.signOut();
    device.member = member;
  }

  /** Gives each device back to one of its former members. Returns false when none remains. */
  private async switchToFormerMembers(): Promise<boolean> {
    let hasSwitched = false;
    for (const [device, members] of this.formerMembers) {
      const [member] = members;
      if (!member) continue;
      members.delete(member);
      await device.app.sessionManager.signOut();
      device.member = member;
      hasSwitched = true;
    }
    return hasSwitched;
  }

  /** Syncs without faults until a whole round sends nothing. Members are reactivated, so that their queues drain. */
  private async synchronizeUntilSettled(): Promise<void> {
    for (let roundCount = 0; roundCount < MAX_SETTLING_ROUND_COUNT; roundCount += 1) {
      const { writeRequestCount } = this.network;
      if ((await this.database.updateRows('members', 'active = true', 'NOT active')) > 0) {
        this.history.recordEvent('reactivation');
      }
      let isSettled = true;
      for (const device of this.devices) {
        const isSynced = (await device.signInIfNeeded()) && (await device.synchronize(FAULTLESS_SYNC));
        isSettled &&= isSynced;
      }
      if (isSettled && this.network.writeRequestCount === writeRequestCount) return;
    }
    assert.fail(`The devices still send or fail after ${MAX_SETTLING_ROUND_COUNT} rounds`);
  }

  /** Checks once with the rejected items in place, and once more after their users have discarded them. */
  private async checkInvariants(): Promise<void> {
    await this.synchronizeUntilSettled();
    let rows = await this.database.loadSyncedRows();
    assertServerMatchesHistory(rows, this.history);
    assertStockConsistent(rows, await this.database.listRows('stock_lots'));
    for (const device of this.devices) {
      await assertItemsAccountedFor(device, rows, this.history);
      await assertDeviceMatchesServer(device, rows);
    }

    if ((await this.database.updateRows('rejected_records', `status = 'dismissed'`, `status = 'open'`)) > 0) {
      await this.synchronizeUntilSettled();
      rows = await this.database.loadSyncedRows();
    }
    for (const device of this.devices) {
      const random = new SeededRandom(this.scenario.seed);
      while (await device.runCommand(discardCommand, random));
      await assertQueueEmpty(device);
      await assertDeviceMatchesServer(device, rows);
      await assertBalancesMatch(device, rows);
    }
  }
}
