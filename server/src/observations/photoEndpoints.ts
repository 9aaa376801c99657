import { z } from 'zod';

import { DomainError } from '../../../domain/errors';
import { idField } from '../../../domain/fields';
import { getPhotoPath, MAX_PHOTO_BYTE_COUNT, PHOTO_MEDIA_TYPE } from '../../../domain/observation';
import { getRow, updateRow } from '../database/rows';
import { applySettings, lockNextChangeVersion } from '../database/transaction';
import { defineMemberEndpoint, type Endpoint, fileSchema } from '../http/endpoint';
import { readSyncState } from '../sync/readChanges';
import type { Observation } from './observationsTable';
import { normalizePhoto, readPhotoFile, writePhotoFile } from './photoFiles';

const uploadEndpoint = defineMemberEndpoint(
  {
    method: 'put',
    path: '/photos/{observationId}',
    summary: 'Upload one photo of an observation. A resend changes nothing.',
    inputSchema: z.object({ observationId: idField, photo_id: idField }),
    upload: { mediaType: PHOTO_MEDIA_TYPE, maxByteCount: MAX_PHOTO_BYTE_COUNT },
    outputSchema: z.object({ version: z.int() }).meta({ id: 'PhotoUpload' }),
  },
  async (context, { observationId, photo_id: photoId }, content) => {
    const { transaction, member } = context;
    await applySettings(transaction, { is_photo_upload: 'true' });
    const readObservation = (): Promise<Observation> =>
      getRow<Observation>(transaction, 'observations', observationId);
    const observation = await readObservation();
    if (observation.author_id !== member.id) throw new DomainError('permission_denied');
    if (!observation.photo_ids.includes(photoId))
      throw new DomainError('invalid_field', { field: 'photo_id', reason: 'Not in photo_ids' });

    const photoPath = getPhotoPath(observationId, photoId);
    if (observation.photo_paths.includes(photoPath))
      return { version: (await readSyncState(transaction)).version };
    await writePhotoFile(context, photoPath, await normalizePhoto(content));

    // The lock is taken after the slow work, so the row is read again under it.
    const version = await lockNextChangeVersion(transaction);
    const photoPaths = new Set([...(await readObservation()).photo_paths, photoPath]);
    await updateRow(transaction, 'observations', { id: observationId, photo_paths: [...photoPaths] });
    return { version };
  },
);

const downloadEndpoint = defineMemberEndpoint(
  {
    method: 'get',
    path: '/photos/{observationId}/{photoId}',
    summary: 'Download a photo of an observation that the member may read',
    inputSchema: z.object({ observationId: idField, photoId: idField }),
    outputSchema: fileSchema,
    outputMediaType: PHOTO_MEDIA_TYPE,
  },
  async (context, { observationId, photoId }) => {
    const observation = await getRow<Observation>(context.transaction, 'observations', observationId);
    const photoPath = getPhotoPath(observationId, photoId);
    if (!observation.photo_paths.includes(photoPath)) throw new DomainError('row_not_found');
    return readPhotoFile(context, photoPath);
  },
);

export const photoEndpoints: Endpoint[] = [uploadEndpoint, downloadEndpoint];
