import type { ComponentType } from 'react';

import type { PermissionStatus } from './deviceAdapters';

export interface QrPreviewProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a code, so the same text arrives many times. */
  onScan: (text: string) => void;
  /** The camera could not be started. */
  onUnavailable: () => void;
}

export interface QrScanner {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Fills its parent, and holds the camera while it is mounted. */
  Preview: ComponentType<QrPreviewProps>;
}
