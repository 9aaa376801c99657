/** A device's clock may be wrong by this much without special handling. */
export const CLOCK_TOLERANCE_MS = 60 * 60 * 1000;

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
  const wasSetBack = elapsedMs < 0;
  // A slow clock that has passed the server's last time was either set right or has run that long. The two
  // cannot be told apart, and keeping the offset in the first case would date receipts in the future.
  const mayBeSetForward =
    sample.serverTimeMs - sample.deviceTimeMs > CLOCK_TOLERANCE_MS && deviceTimeMs >= sample.serverTimeMs;
  if (wasSetBack || mayBeSetForward) return new Date(Math.max(deviceTimeMs, sample.serverTimeMs));
  return new Date(sample.serverTimeMs + elapsedMs);
}
