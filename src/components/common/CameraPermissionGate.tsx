import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, ScrollView } from 'react-native';

import type { PermissionStatus } from '../../device/deviceAdapters';
import { EmptyState } from './EmptyState';
import { useAction } from './hooks/useAction';
import { useAdapters } from './hooks/useAdapters';

interface CameraPermissionGateProps {
  /** Why the app asks, shown before the system prompt. */
  explanation: string;
  /** Whether the camera could not be started although it is permitted. */
  hasFailed: boolean;
  /** A way to finish the job without the camera. */
  alternative: ReactNode;
  children: ReactNode;
}

/** Shows `children` once the camera may be used, and otherwise what the user can do. */
export function CameraPermissionGate({
  explanation,
  hasFailed,
  alternative,
  children,
}: CameraPermissionGateProps): ReactNode {
  const { t } = useTranslation();
  const { photoSource, openSystemSettings } = useAdapters();
  const [permission, setPermission] = useState<PermissionStatus>();
  const permissionRequest = useAction(async () => setPermission(await photoSource.requestCameraPermission()));

  useEffect(() => {
    const checkPermission = (): void =>
      void photoSource.getCameraPermission().then(setPermission, () => setPermission('blocked'));
    checkPermission();
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && checkPermission(),
    );
    return () => subscription.remove();
  }, [photoSource]);

  if (!permission) return null;
  if (permission === 'granted' && !hasFailed) return children;
  const states = {
    requestable: {
      title: t('camera.requestTitle'),
      message: explanation,
      action: { label: t('camera.allow'), onPress: permissionRequest.run },
    },
    blocked: {
      title: t('camera.blockedTitle'),
      message: t('camera.blockedMessage'),
      action: { label: t('common.openSettings'), onPress: openSystemSettings },
    },
    granted: { title: t('camera.failedTitle'), message: t('camera.failedMessage') },
  };
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow px-5">
      <EmptyState art="camera" {...states[permission]}>
        {alternative}
      </EmptyState>
    </ScrollView>
  );
}
