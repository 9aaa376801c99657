import { writeCommands } from '../../dev/simulation/commands/writeCommands';
import { Simulator } from '../../dev/simulation/Simulator';
import { getOperationKey } from '../../domain/sync/operation';
import openApiDocument from '../../server/openapi.json';

const QUICK_SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

it('has a command for every operation that the server handles', () => {
  const serverKeys = openApiDocument.components.schemas.SyncOperation.anyOf.map(({ properties }) =>
    getOperationKey({
      table: properties.table.enum[0],
      op: properties.op.enum[0],
      action: properties.action.enum[0],
    }),
  );
  const commandKeys = writeCommands.flatMap((command) => command.operations.map(getOperationKey));
  expect(serverKeys.filter((key) => !commandKeys.includes(key))).toEqual([]);
});

describe('the fault simulation', () => {
  let simulator;

  beforeAll(async () => {
    simulator = await Simulator.start();
  });
  afterAll(() => simulator.stop());

  it.each(QUICK_SEEDS)('keeps every invariant with seed %i', async (seed) => {
    const { failure } = await simulator.runSeed(seed);
    if (failure) throw new Error(failure);
  });
});
