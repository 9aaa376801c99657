import { z } from 'zod';

import { type GeoPoint, MAX_BOUNDARY_POINT_COUNT, validateBoundary } from './boundary';
import { DomainError } from './errors';
import {
  createOptionalField,
  createTextField,
  idField,
  latitudeField,
  longitudeField,
  NAME_MAX_LENGTH,
  timestampField,
} from './fields';
import { type Actor, hasPermission } from './permissions';
import { defineOperation } from './sync/operation';
import { convertToAsciiDigits } from './text';

const SURVEY_NUMBER_MAX_LENGTH = 40;

/** The shape of the boundary is checked by `calculateFarmGeometry`. */
export const farmFieldsSchema = z.object({
  farmer_id: idField,
  name: createTextField(NAME_MAX_LENGTH),
  survey_no: createOptionalField(createTextField(SURVEY_NUMBER_MAX_LENGTH).overwrite(convertToAsciiDigits)),
  boundary: z
    .array(z.object({ lat: latitudeField, lng: longitudeField }))
    .min(1, 'boundary_required')
    .max(MAX_BOUNDARY_POINT_COUNT, 'boundary_too_many_points'),
});
export type FarmFields = z.output<typeof farmFieldsSchema>;

export interface FarmGeometry {
  boundary: GeoPoint[];
  area_ha: string;
  centroid_lat: number;
  centroid_lng: number;
}

/** Derives the stored columns from a boundary. Throws `invalid_field` for an invalid one. */
export function calculateFarmGeometry(boundary: GeoPoint[]): FarmGeometry {
  const result = validateBoundary(boundary);
  if (!result.ok) throw new DomainError('invalid_field', { field: 'boundary', reason: result.errorCode });
  return {
    boundary: result.points,
    area_ha: result.areaHa,
    centroid_lat: result.centroid.lat,
    centroid_lng: result.centroid.lng,
  };
}

/** A field officer's new farm is assigned to them. An admin's starts unassigned. */
export function getInitialAssigneeId(creator: Actor): string | null {
  return creator.roles.includes('field') ? creator.id : null;
}

export function canManageFarm(
  farm: { assigned_to: string | null; created_by: string },
  actor: Actor,
): boolean {
  const isOwnFarm = farm.assigned_to === actor.id || farm.created_by === actor.id;
  return hasPermission(actor, isOwnFarm ? 'manageFarms' : 'assignFarms');
}

export const saveFarmOperation = defineOperation({
  table: 'farms',
  op: 'upsert',
  action: 'save',
  permission: 'manageFarms',
  payloadSchema: farmFieldsSchema.extend({ id: idField, updated_at: timestampField }),
});

export const assignFarmOperation = defineOperation({
  table: 'farms',
  op: 'upsert',
  action: 'assign',
  permission: 'assignFarms',
  payloadSchema: z.object({ id: idField, assigned_to: idField.nullable() }),
});

export const deleteFarmOperation = defineOperation({
  table: 'farms',
  op: 'delete',
  action: 'delete',
  permission: 'manageFarms',
  payloadSchema: z.object({ id: idField }),
});
