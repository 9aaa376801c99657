import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createRef, useImperativeHandle } from 'react';

import { photoSource } from './photoSource';
import { resizeImage } from './resizeImage';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

it.each([
  [3000, 4000, [[{ height: 1600 }]]],
  [4000, 3000, [[{ width: 1600 }]]],
  [800, 600, []],
])('resizes an upright %i×%i image with %j', async (width, height, expectedCalls) => {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: async () => ({ uri: 'file:///resized.jpg' }),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(() => context), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  await resizeImage('file:///photo.jpg');
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

it('reports a permanent denial of the camera', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await photoSource.requestCameraPermission()).toBe('blocked');
});

it('fails a capture that the camera never answers', async () => {
  jest.useFakeTimers();
  CameraView.mockImplementation(function UnresponsiveCamera({ ref }) {
    useImperativeHandle(ref, () => ({ takePictureAsync: () => new Promise(() => undefined) }));
    return null;
  });
  const viewfinderRef = createRef();
  render(<photoSource.Viewfinder ref={viewfinderRef} onReady={jest.fn()} onError={jest.fn()} />);
  const outcome = viewfinderRef.current.takePicture().catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(20_000);
  jest.useRealTimers();
  expect(await outcome).toBe('takePictureAsync timed out after 20000 ms');
});

it('returns no images when the picker is cancelled', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoSource.pickImages(5)).toEqual([]);
});

it.each([[null], [{ code: 'ERR_FAILED', message: 'Failed' }]])(
  'returns no images for the pending result %j',
  async (result) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(result);
    expect(await photoSource.takeInterruptedSelection()).toEqual([]);
  },
);
