import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import type { GpsFix, PermissionStatus } from '../../../device/deviceAdapters';
import { useConfirmation } from '../ConfirmationProvider';
import { useAction } from './useAction';
import { useAdapters } from './useAdapters';

const RECHECK_INTERVAL_MS = 3000;

type PositionState =
  | { status: 'found'; fix: GpsFix }
  | { status: 'searching' | 'unavailable' | Exclude<PermissionStatus, 'granted'>; fix: null };

export type CurrentPosition = PositionState & { requestPermission: () => void };

/** Watches the position while the caller is mounted. `explanation` is shown before the system's permission prompt. */
export function useCurrentPosition(explanation: string): CurrentPosition {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const requestConfirmation = useConfirmation();
  const [state, setState] = useState<PositionState>({ status: 'searching', fix: null });
  /** Incremented to check again, because the permission or the location switch may have changed. */
  const [checkCount, setCheckCount] = useState(0);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setCheckCount((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    let isCancelled = false;
    let stopWatching: (() => void) | undefined;
    const reportUnavailable = (): void => setState({ status: 'unavailable', fix: null });

    location.getPermission().then((permission) => {
      if (isCancelled) return;
      // While location is off, a recheck keeps that status, so that the text does not flicker.
      setState((previous) =>
        permission === 'granted' && previous.status === 'unavailable'
          ? previous
          : { status: permission === 'granted' ? 'searching' : permission, fix: null },
      );
      if (permission !== 'granted') return;
      stopWatching = location.watchPosition((fix) => setState({ status: 'found', fix }), reportUnavailable);
    }, reportUnavailable);

    return () => {
      isCancelled = true;
      stopWatching?.();
    };
  }, [location, checkCount]);

  // Android's quick settings switch location on without a change of the app's state.
  useEffect(() => {
    if (state.status !== 'unavailable') return undefined;
    const timer = setTimeout(() => setCheckCount((count) => count + 1), RECHECK_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [state]);

  const permissionRequest = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('location.permissionTitle'),
      message: explanation,
      confirmLabel: t('common.continue'),
      cancelLabel: t('common.notNow'),
    });
    if (!isConfirmed) return;
    await location.requestPermission();
    setCheckCount((count) => count + 1);
  });

  return { ...state, requestPermission: permissionRequest.run };
}
