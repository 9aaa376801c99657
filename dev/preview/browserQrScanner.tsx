import type { ReactNode } from 'react';

import type { QrPreviewProps, QrScanner } from '../../src/device/qrScanner';
import { getCameraPermission, requestCameraPermission } from './browserCameraPermission';

/** Takes the text of a code from the keyboard, in place of a camera. */
function Preview({ onScan }: QrPreviewProps): ReactNode {
  return (
    <input
      aria-label="Simulated QR code"
      placeholder="Preview: type a code's text, then Enter"
      onKeyDown={(event) => event.key === 'Enter' && onScan(event.currentTarget.value)}
      style={{
        minHeight: 48,
        margin: 12,
        padding: 8,
        border: 0,
        borderRadius: 8,
        background: '#3A3946',
        color: 'white',
      }}
    />
  );
}

export const browserQrScanner: QrScanner = {
  getPermission: getCameraPermission,
  requestPermission: requestCameraPermission,
  Preview,
};
