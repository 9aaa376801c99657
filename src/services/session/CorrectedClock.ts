import { type ClockSample, getCorrectedTime } from '../../../domain/sync/timestamps';
import type { Db } from '../../database/LocalDatabase';
import { clockSample } from '../../database/repositories/profileRepository';

/** The device's clock, corrected by the server's time at the latest response. */
export class CorrectedClock {
  private constructor(
    private readonly getDeviceTimeMs: () => number,
    private sample: ClockSample | undefined,
  ) {}

  static async load(db: Db, getDeviceTimeMs: () => number): Promise<CorrectedClock> {
    return new CorrectedClock(getDeviceTimeMs, await clockSample.get(db));
  }

  getTime(): Date {
    return getCorrectedTime(this.getDeviceTimeMs(), this.sample);
  }

  async recordServerTime(db: Db, serverTime: string): Promise<void> {
    const sample = { serverTimeMs: new Date(serverTime).getTime(), deviceTimeMs: this.getDeviceTimeMs() };
    if (Number.isNaN(sample.serverTimeMs)) throw new Error(`server_time is not a timestamp: ${serverTime}`);
    this.sample = sample;
    await clockSample.set(db, sample);
  }
}
