import pg from 'pg';

import { DomainError, type ErrorCode } from '../../../domain/errors';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const INSUFFICIENT_PRIVILEGE = '42501';
/** SQLSTATE classes 22 (data exception) and 23 (integrity constraint violation). */
const INVALID_DATA_PATTERN = /^2[23]/;

/**
 * Returns the rule that `error` reports, or null when the error is a fault and not caused by the input.
 * `uniqueConstraintErrors` maps the names of unique constraints to error codes.
 */
export function translateDatabaseError(
  error: unknown,
  uniqueConstraintErrors: Record<string, ErrorCode> = {},
): DomainError | null {
  if (!(error instanceof pg.DatabaseError)) return null;
  const { code = '', constraint = '' } = error;
  if (code === UNIQUE_VIOLATION)
    return new DomainError(uniqueConstraintErrors[constraint] ?? 'duplicate_row');
  if (code === FOREIGN_KEY_VIOLATION) return new DomainError('reference_not_found', { constraint });
  if (code === INSUFFICIENT_PRIVILEGE) return new DomainError('permission_denied');
  if (INVALID_DATA_PATTERN.test(code)) {
    return new DomainError('invalid_field', { field: error.column ?? constraint, reason: code });
  }
  return null;
}
