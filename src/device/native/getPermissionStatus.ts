import type { PermissionStatus } from '../deviceAdapters';

export function getPermissionStatus(response: { granted: boolean; canAskAgain: boolean }): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'requestable' : 'blocked';
}
