import { useRef, useState } from 'react';

import { getFailureMessage } from '../../../i18n/errorMessages';
import { convertToFailure } from '../../../services/api/ApiError';
import type { Failure } from '../../../services/api/apiTypes';
import { showToast } from '../ToastHost';

export interface Action<Args extends unknown[]> {
  /** Never rejects. A call while the action runs is ignored, so a double tap acts once. */
  run: (...args: Args) => Promise<void>;
  isRunning: boolean;
}

function showFailureToast(failure: Failure): void {
  showToast('danger', getFailureMessage(failure));
}

/** Runs a user's asynchronous action and reports its failure, by default as a toast. */
export function useAction<Args extends unknown[] = []>(
  perform: (...args: Args) => Promise<unknown>,
  onFailure: (failure: Failure) => void = showFailureToast,
): Action<Args> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await perform(...args);
    } catch (error) {
      const failure = convertToFailure(error);
      if (failure.code === 'device_error') console.warn('An action failed on the device', error);
      onFailure(failure);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: runAction, isRunning };
}
