import { z } from 'zod';

import {
  createOptionalField,
  createTextField,
  idField,
  latitudeField,
  longitudeField,
  timestampField,
} from './fields';
import { defineOperation, type PayloadOf } from './sync/operation';
import { normalizeMultilineText } from './text';

export const observationTypes = ['pest', 'disease', 'growth', 'water', 'other'] as const;
export type ObservationType = (typeof observationTypes)[number];

export const severities = [1, 2, 3, 4, 5] as const;
export const MIN_SEVERE_SEVERITY = 4;

export const MAX_PHOTO_COUNT = 5;
export const MAX_PHOTO_BYTE_COUNT = 5 * 1024 * 1024;
export const PHOTO_LONG_EDGE_PX = 1600;
export const PHOTO_MEDIA_TYPE = 'image/jpeg';
const NOTE_MAX_LENGTH = 2000;

export const observationFieldsSchema = z.object({
  farm_id: idField,
  season_id: createOptionalField(idField),
  type: z.enum(observationTypes, 'required'),
  severity: z.int('required').min(1, 'required').max(5, 'required'),
  note: createOptionalField(createTextField(NOTE_MAX_LENGTH, normalizeMultilineText)).transform(
    (note) => note ?? '',
  ),
  photo_ids: z
    .array(idField)
    .max(MAX_PHOTO_COUNT, 'too_many_photos')
    .refine((ids) => new Set(ids).size === ids.length, 'invalid'),
});

export const recordObservationOperation = defineOperation({
  table: 'observations',
  op: 'upsert',
  action: 'record',
  permission: 'manageFarms',
  payloadSchema: observationFieldsSchema.extend({
    id: idField,
    lat: latitudeField.nullable(),
    lng: longitudeField.nullable(),
    accuracy_m: z.number().min(0).nullable(),
    observed_at: timestampField,
  }),
});
export type RecordObservationPayload = PayloadOf<typeof recordObservationOperation>;

/** Queued like any other item, but sent through PUT /photos instead of POST /sync. `id` is the photo's. */
export const uploadPhotoOperation = defineOperation({
  table: 'observations',
  op: 'upsert',
  action: 'upload_photo',
  permission: 'manageFarms',
  payloadSchema: z.object({ id: idField, observation_id: idField }),
});

/** An entry of `photo_paths`: the photo's address under /photos. */
export function getPhotoPath(observationId: string, photoId: string): string {
  return `${observationId}/${photoId}`;
}

/** The resize that brings an upright image to the long edge, or null when it is already small enough. */
export function getPhotoResize(size: {
  width: number;
  height: number;
}): { width: number } | { height: number } | null {
  if (Math.max(size.width, size.height) <= PHOTO_LONG_EDGE_PX) return null;
  return size.width >= size.height ? { width: PHOTO_LONG_EDGE_PX } : { height: PHOTO_LONG_EDGE_PX };
}
