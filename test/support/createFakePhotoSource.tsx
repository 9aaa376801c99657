import { useEffect, useImperativeHandle } from 'react';

function FakeViewfinder({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePicture: async () => 'file:///camera.jpg' }));
  useEffect(() => onReady(), [onReady]);
  return null;
}

export function createFakePhotoSource(overrides = {}) {
  return {
    getCameraPermission: async () => 'granted',
    requestCameraPermission: async () => 'granted',
    Viewfinder: FakeViewfinder,
    pickImages: async () => [],
    takeInterruptedSelection: async () => [],
    compressImage: async (uri) => new TextEncoder().encode(uri),
    ...overrides,
  };
}
