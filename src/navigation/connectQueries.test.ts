import { openNodeDatabase } from '../../dev/simulation/openNodeDatabase';
import { LocalDatabase } from '../database/LocalDatabase';
import { connectQueries } from './connectQueries';

let database, invalidateQueries, disconnect;

beforeEach(async () => {
  jest.useFakeTimers();
  database = await LocalDatabase.open(openNodeDatabase(':memory:'));
  invalidateQueries = jest.fn();
  disconnect = connectQueries(database, { invalidateQueries });
});

afterEach(() => {
  disconnect();
  jest.useRealTimers();
});

const commitWrite = (source) => database.write(source, async () => undefined);

it("refreshes at once after a user's write", async () => {
  await commitWrite('user');
  expect(invalidateQueries).toHaveBeenCalledTimes(1);
});

it('does not refresh after a sync that changed nothing', async () => {
  await commitWrite('status');
  jest.runAllTimers();
  expect(invalidateQueries).not.toHaveBeenCalled();
});

it('refreshes once for several pages of history', async () => {
  await commitWrite('history');
  await commitWrite('history');
  jest.runAllTimers();
  expect(invalidateQueries).toHaveBeenCalledTimes(1);
});
