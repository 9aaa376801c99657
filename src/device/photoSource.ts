import type { ComponentType, Ref } from 'react';

import type { PermissionStatus } from './deviceAdapters';

export interface Viewfinder {
  /** Resolves with the URI of a temporary full-size image. */
  takePicture(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Viewfinder>;
  onReady: () => void;
  onError: () => void;
}

export interface PhotoSource {
  getCameraPermission: () => Promise<PermissionStatus>;
  requestCameraPermission: () => Promise<PermissionStatus>;
  /** The live camera image. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Resolves with the URIs of the chosen images, and with none when the user cancels. */
  pickImages(maximumCount: number): Promise<string[]>;
  /** The images that were chosen while Android had ended the app behind the picker. */
  takeInterruptedSelection(): Promise<string[]>;
  /** Encodes the image at `uri` as an upright JPEG within the long edge. */
  compressImage(uri: string): Promise<Uint8Array>;
}
