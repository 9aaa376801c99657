import { importErrorMessages } from './farmerImport/importErrorMessages';
import { stockErrorMessages } from './stock/stockErrorMessages';

/** Every error that the API or a local write can report. The app translates each code. */
export const errorMessages = {
  // Requests
  invalid_field: 'A field is missing or invalid',
  malformed_request: 'The request body is not readable JSON',
  request_too_large: 'The request body exceeds the size limit',
  route_not_found: 'No route matches the method and path',
  internal_error: 'The server failed to process the request',

  // Authentication
  phone_not_registered: 'Number not registered with any organisation',
  otp_delivery_failed: 'The SMTP server did not accept the message',
  otp_recipient_missing: 'The member has no email address and no SMS gateway is configured',
  otp_resend_too_soon: 'The resend interval has not elapsed',
  otp_rate_limited: 'The hourly code limit of this phone number is reached',
  otp_incorrect: 'The code is incorrect',
  otp_expired: 'No unexpired code exists for this phone number',
  otp_attempts_exhausted: 'The code is void after too many incorrect attempts',
  token_invalid: 'The token is missing, invalid or expired',
  device_revoked: 'The device is revoked',
  member_deactivated: 'The member is deactivated',
  permission_denied: 'Not permitted',

  // Farms and observations
  invalid_season_transition: 'A season moves only forward, and not at all once it is harvested or abandoned',
  sowing_date_in_future: 'A season whose sowing_date is in the future can only be planned or abandoned',
  invalid_photo: 'The body is not a readable JPEG image',
  photo_missing: 'The photo file does not exist on the device',

  // Administration
  member_unreachable: 'email is required, because no SMS gateway is configured',
  phone_unavailable: 'Another member has this phone number',
  last_admin: 'The organisation must keep one active admin',
  record_already_accepted: 'The rejected record was already accepted',

  // Weather
  weather_unavailable: 'The store has no current forecast near lat and lng',

  // Farmer import
  ...importErrorMessages,

  // Sync items
  unknown_operation: 'No handler matches the table, op and action of the item',
  dependency_rejected: 'An item listed in depends_on was rejected',
  row_not_found: 'The row does not exist',
  reference_not_found: 'A referenced row does not exist',
  duplicate_row: 'A row with this id exists',
  duplicate_name: 'Another row has this name',
  duplicate_member_code: 'Another farmer has this member_code',

  // Collections
  rate_not_set: 'No rate set for this grade',
  rate_mismatch: 'rate_per_kg is not a rate that the organisation set for this commodity and grade',
  amount_mismatch: 'net_kg or amount does not follow from the weights and rate_per_kg',
  invalid_receipt_number: 'receipt_no does not match the organisation, agent and collection date',
  duplicate_receipt_number: 'Another collection has this receipt_no',
  collection_not_voidable: 'Only a collection with status "recorded" can be voided',

  // Farmer ledger
  entry_already_reversed: 'The ledger entry already has a reversal',
  entry_not_reversible: 'A reversal or a rejected entry cannot be reversed',

  // Exports
  export_too_large: 'The file would exceed max_row_count or max_megabytes',

  // Stock and trips
  ...stockErrorMessages,
} as const;

export type ErrorCode = keyof typeof errorMessages;
export type ErrorParams = Record<string, string | number>;

export const errorCodes = Object.keys(errorMessages) as [ErrorCode, ...ErrorCode[]];

/** A violated rule, as opposed to a fault of the program or its environment. */
export class DomainError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly params: ErrorParams = {},
  ) {
    super(errorMessages[code]);
    this.name = 'DomainError';
  }
}
