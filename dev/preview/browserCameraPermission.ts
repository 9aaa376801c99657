import type { PermissionStatus } from '../../src/device/deviceAdapters';

/** The preview opens no camera, so this key in localStorage stands in for the system's permission. */
const CAMERA_PERMISSION_KEY = 'preview.cameraPermission';

export async function getCameraPermission(): Promise<PermissionStatus> {
  return (localStorage.getItem(CAMERA_PERMISSION_KEY) as PermissionStatus | null) ?? 'requestable';
}

export async function requestCameraPermission(): Promise<PermissionStatus> {
  if ((await getCameraPermission()) === 'requestable') localStorage.setItem(CAMERA_PERMISSION_KEY, 'granted');
  return getCameraPermission();
}
