import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Counts whole seconds down to 0. It follows the clock, so time in the background counts. */
export function useCountdown(
  initialSeconds: number,
): [remainingSeconds: number, restart: (seconds: number) => void] {
  const [deadlineMs, setDeadlineMs] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000))),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [deadlineMs]);

  function restartCountdown(seconds: number): void {
    setDeadlineMs(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }

  return [remainingSeconds, restartCountdown];
}
