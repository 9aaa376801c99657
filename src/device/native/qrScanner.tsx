import { Camera, CameraView } from 'expo-camera';
import type { ReactNode } from 'react';

import type { QrPreviewProps, QrScanner } from '../qrScanner';
import { getPermissionStatus } from './getPermissionStatus';

function Preview({ isTorchOn, onScan, onUnavailable }: QrPreviewProps): ReactNode {
  return (
    <CameraView
      style={{ flex: 1 }}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onUnavailable}
    />
  );
}

export const qrScanner: QrScanner = {
  getPermission: async () => getPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => getPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  Preview,
};
