import { Camera, CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { type ReactNode, useImperativeHandle, useRef } from 'react';

import type { PhotoSource, ViewfinderProps } from '../photoSource';
import { getPermissionStatus } from './getPermissionStatus';
import { resizeImage } from './resizeImage';
import { withTimeout } from './withTimeout';

/** The form cannot be saved during a capture, and the promise stays pending if the camera has been released. */
const CAPTURE_TIMEOUT_MS = 20_000;

function NativeViewfinder({ ref, onReady, onError }: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (!cameraRef.current) throw new Error('The camera is not mounted');
      const capture = cameraRef.current.takePictureAsync({ quality: 0.9 });
      return (await withTimeout(capture, CAPTURE_TIMEOUT_MS, 'takePictureAsync')).uri;
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      style={{ flex: 1 }}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

function listAssetUris(
  result: ImagePicker.ImagePickerResult | ImagePicker.ImagePickerErrorResult | null,
): string[] {
  return result && 'assets' in result ? (result.assets ?? []).map((asset) => asset.uri) : [];
}

export const photoSource: PhotoSource = {
  getCameraPermission: async () => getPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestCameraPermission: async () => getPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  Viewfinder: NativeViewfinder,
  // The system's photo picker needs no permission.
  pickImages: async (maximumCount) =>
    listAssetUris(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maximumCount > 1,
        selectionLimit: maximumCount,
      }),
    ),
  takeInterruptedSelection: async () => listAssetUris(await ImagePicker.getPendingResultAsync()),
  async compressImage(uri) {
    const file = new File(await resizeImage(uri));
    const content = await file.bytes();
    file.delete();
    // The camera and the picker leave a full-size copy, with its metadata, in the app's cache.
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
    return content;
  },
};
