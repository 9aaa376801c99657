import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { getPhotoResize } from '../../../domain/observation';

const JPEG_QUALITY = 0.7;

/** Saves the image at `uri` as a JPEG within the long edge, and returns the URI of that temporary file. */
export async function resizeImage(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The manipulator applies the EXIF orientation on loading, so these are the upright dimensions.
  const original = await context.renderAsync();
  const resize = getPhotoResize(original);
  const image = resize ? await context.resize(resize).renderAsync() : original;
  try {
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // A full-size bitmap is about 48 MB, too much to leave to the garbage collector on a small device.
    for (const nativeObject of new Set([context, original, image])) nativeObject.release();
  }
}
