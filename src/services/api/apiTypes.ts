import type { ErrorCode, ErrorParams } from '../../../domain/errors';
import type { components } from './schema.generated';

export type Schemas = components['schemas'];
export type PullResponse = Schemas['PullResponse'];
export type PushResponse = Schemas['PushResponse'];
export type PushItem = Schemas['SyncItem'];

export type TableName = keyof PullResponse['tables'];
export type ServerRow<Name extends TableName> = NonNullable<PullResponse['tables'][Name]>[number];

/** Failures that have no response from the server. */
export type LocalErrorCode =
  'network_error' | 'timeout' | 'unexpected_response' | 'storage_full' | 'device_error';

/** A serialisable error, which the app translates for display. */
export interface Failure {
  code: ErrorCode | LocalErrorCode;
  params: ErrorParams;
}
