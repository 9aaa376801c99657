/** A child process of `runSimulation`. It answers each requested seed with its report. */
import { Simulator } from './Simulator';

export interface RunRequest {
  seed: number;
  shrinks: boolean;
}

const simulator = Simulator.start();
let currentRun: Promise<void> | undefined;

async function runAndReport({ seed, shrinks }: RunRequest): Promise<void> {
  const report = await (await simulator).runSeed(seed, shrinks);
  if (process.connected) process.send?.(report);
}

process.on('message', (request: RunRequest) => (currentRun = runAndReport(request)));
// Ctrl-C ends the parent, which disconnects this process. It stays until it has dropped its database.
process.on('SIGINT', () => undefined);
process.on('disconnect', async () => {
  await currentRun;
  await (await simulator).stop();
});
