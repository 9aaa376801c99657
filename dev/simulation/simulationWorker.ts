/** A child process of `runSimulation`. It answers each requested seed with its report. */
import { Simulator } from './Simulator';

export interface RunRequest {
  seed: number;
  shrinks: boolean;
}

const simulator = Simulator.start();

process.on('message', async ({ seed, shrinks }: RunRequest) => {
  const report = await (await simulator).runSeed(seed, shrinks);
  process.send?.(report);
});
process.on('disconnect', async () => (await simulator).stop());
