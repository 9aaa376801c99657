import { type ReactNode, useEffect, useImperativeHandle } from 'react';
import { Image } from 'react-native';

import { resizeImage } from '../../src/device/native/resizeImage';
import type { PhotoSource, ViewfinderProps } from '../../src/device/photoSource';
import { getCameraPermission, requestCameraPermission } from './browserCameraPermission';

const sampleImage = require('../../assets/hero.png');

/** Shows and "photographs" a sample picture. */
function SampleViewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
  useImperativeHandle(ref, () => ({ takePicture: async () => sampleImage.uri }));
  useEffect(() => onReady(), [onReady]);
  return <Image source={sampleImage} style={{ width: '100%', height: '100%' }} />;
}

function pickImages(): Promise<string[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: true,
  });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])].map((file) => URL.createObjectURL(file)));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserPhotoSource: PhotoSource = {
  getCameraPermission,
  requestCameraPermission,
  Viewfinder: SampleViewfinder,
  pickImages,
  takeInterruptedSelection: async () => [],
  compressImage: async (uri) => new Uint8Array(await (await fetch(await resizeImage(uri))).arrayBuffer()),
};
