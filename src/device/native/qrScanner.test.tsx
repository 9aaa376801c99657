import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { qrScanner } from './qrScanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: () => null,
}));

it('reports a permanent denial as blocked', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await qrScanner.requestPermission()).toBe('blocked');
});

it('reports the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<qrScanner.Preview isTorchOn={false} onScan={onScan} onUnavailable={jest.fn()} />);
  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', { type: 'qr', data: 'SFP-K7-270110-014' });
  expect(onScan).toHaveBeenCalledWith('SFP-K7-270110-014');
});
