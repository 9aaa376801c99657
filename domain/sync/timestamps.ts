/** Returns `now`, or 1 ms after `previousTimestamp` when `now` is not later than it. */
export function getTimestampAfter(previousTimestamp: string | undefined, now: Date): string {
  const earliestTime = previousTimestamp === undefined ? 0 : Date.parse(previousTimestamp) + 1;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}

/** Limits a device's `timestamp` to the server's `now`, so that a fast clock cannot outrank later edits. */
export function capTimestamp(timestamp: string, now: Date): string {
  return new Date(Math.min(Date.parse(timestamp), now.getTime())).toISOString();
}

/** The server's and the device's time at one response, in epoch milliseconds. */
export interface ClockSample {
  serverTimeMs: number;
  deviceTimeMs: number;
}

/** Estimates the server's time from the device's clock and the latest `sample`. */
export function getCorrectedTime(deviceTimeMs: number, sample: ClockSample | undefined): Date {
  if (!sample) return new Date(deviceTimeMs);
  const elapsedMs = deviceTimeMs - sample.deviceTimeMs;
  // Negative elapsed time means that the device's clock was set back, which invalidates the offset.
  if (elapsedMs < 0) return new Date(Math.max(deviceTimeMs, sample.serverTimeMs));
  return new Date(sample.serverTimeMs + elapsedMs);
}
