import { type Actor, hasPermission } from '../../../domain/permissions';
import { listUnsyncedItems } from '../../../src/database/queue/queueStatus';
import {
  discardRejectedItem,
  getDiscardImpact,
  retryRejectedItem,
} from '../../../src/database/queue/rejectedItems';
import { ALL_ROWS } from '../../../src/database/sqlHelpers';
import type { SeededRandom } from '../../demo/SeededRandom';
import { administrationCommands } from './administrationCommands';
import { farmCommands } from './farmCommands';
import { moneyCommands } from './moneyCommands';
import { settingsCommands } from './settingsCommands';
import { stockCommands } from './stockCommands';
import { type CommandContext, pickCandidate, type WriteCommand } from './writeCommand';

async function listRejectedItemIds({ db }: CommandContext): Promise<string[]> {
  const items = await listUnsyncedItems(db, ALL_ROWS);
  return items.filter((item) => item.state === 'rejected').map((item) => item.id);
}

const retryCommand: WriteCommand = {
  name: 'retry',
  operations: [],
  weight: 15,
  run: async (context) =>
    retryRejectedItem(context, pickCandidate(context, await listRejectedItemIds(context))),
};

export const discardCommand: WriteCommand = {
  name: 'discard',
  operations: [],
  weight: 6,
  run: async (context) => {
    const itemIds = [];
    for (const itemId of await listRejectedItemIds(context)) {
      if ((await getDiscardImpact(context.db, itemId)).dependentReceiptCount === 0) itemIds.push(itemId);
    }
    await discardRejectedItem(context, pickCandidate(context, itemIds));
  },
};

export const writeCommands: WriteCommand[] = [
  ...settingsCommands,
  ...administrationCommands,
  ...farmCommands,
  ...moneyCommands,
  ...stockCommands,
  retryCommand,
  discardCommand,
];

/** Picks by weight among the commands that `member` may run. */
export function pickCommand(member: Actor, random: SeededRandom): WriteCommand {
  const commands = writeCommands.filter(({ operations }) =>
    operations.every(({ permission }) => hasPermission(member, permission)),
  );
  return random.pickItem(
    commands.flatMap((command) => Array<WriteCommand>(command.weight * 2).fill(command)),
  );
}
