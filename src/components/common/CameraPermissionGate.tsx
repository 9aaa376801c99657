import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from './EmptyState';
import { useAdapters } from './hooks/useAdapters';
import { useSystemPermission } from './hooks/useSystemPermission';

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
  const permission = useSystemPermission(
    photoSource.getCameraPermission,
    photoSource.requestCameraPermission,
  );
  const status = hasFailed ? 'unavailable' : permission.status;

  if (!status) return null;
  if (status === 'granted') return children;
  const states = {
    requestable: {
      title: t('camera.requestTitle'),
      message: explanation,
      action: { label: t('camera.allow'), onPress: permission.request },
    },
    blocked: {
      title: t('camera.blockedTitle'),
      message: t('camera.blockedMessage'),
      action: { label: t('common.openSettings'), onPress: openSystemSettings },
    },
    unavailable: { title: t('camera.failedTitle'), message: t('camera.failedMessage') },
  };
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow px-5">
      <EmptyState art="camera" {...states[status]}>
        {alternative}
      </EmptyState>
    </ScrollView>
  );
}
