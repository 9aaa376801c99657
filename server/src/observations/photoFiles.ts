import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { DomainError } from '../../../domain/errors';
import { PHOTO_LONG_EDGE_PX } from '../../../domain/observation';
import type { MemberContext } from '../auth/authenticateMember';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_INPUT_PIXEL_COUNT = 50_000_000;
const JPEG_QUALITY = 80;

/** Encodes a JPEG again: upright, within the long edge and without metadata. Throws `invalid_photo` for anything else. */
export async function normalizePhoto(content: Buffer): Promise<Buffer> {
  // The signature is checked first, so that no other format reaches a decoder.
  if (!content.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE))
    throw new DomainError('invalid_photo');
  return sharp(content, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, failOn: 'error' })
    .autoOrient()
    .resize(PHOTO_LONG_EDGE_PX, PHOTO_LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(() => {
      throw new DomainError('invalid_photo');
    });
}

/** `photoPath` consists of validated UUIDs, so it cannot leave the organisation's directory. */
function getFilePath({ config, identity }: MemberContext, photoPath: string): string {
  return path.join(config.PHOTO_DIRECTORY, identity.orgId, `${photoPath}.jpg`);
}

/** Writes atomically and durably, because the device deletes its copy after the response. */
export async function writePhotoFile(
  context: MemberContext,
  photoPath: string,
  content: Buffer,
): Promise<void> {
  const filePath = getFilePath(context, photoPath);
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

export function readPhotoFile(context: MemberContext, photoPath: string): Promise<Buffer> {
  return readFile(getFilePath(context, photoPath));
}
