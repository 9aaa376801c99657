import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionStatus } from '../../../device/deviceAdapters';
import { useAction } from './useAction';

type PermissionReader = () => Promise<PermissionStatus>;

interface SystemPermission {
  /** Undefined until the first read. */
  status: PermissionStatus | 'unavailable' | undefined;
  request: () => void;
}

/** A system permission, read again when the app returns from the system settings. */
export function useSystemPermission(
  getStatus: PermissionReader,
  requestStatus: PermissionReader,
): SystemPermission {
  const [status, setStatus] = useState<SystemPermission['status']>();
  const request = useAction(async () => setStatus(await requestStatus()));

  useEffect(() => {
    const readStatus = (): void => void getStatus().then(setStatus, () => setStatus('unavailable'));
    readStatus();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') readStatus();
    });
    return () => subscription.remove();
  }, [getStatus]);

  return { status, request: () => void request.run() };
}
