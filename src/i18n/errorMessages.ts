import { t } from 'i18next';

import type { Failure } from '../services/api/apiTypes';

/** Translates a field schema's issue message. Messages without a translation, such as zod's own, get a general text. */
export function getValidationMessage(messageKey: string): string {
  return t(`validation.${messageKey}`, { defaultValue: t('validation.invalid') });
}

export function getFailureMessage({ code, params }: Failure): string {
  if (code === 'invalid_field') {
    const reason = getValidationMessage(String(params.reason));
    const fieldLabel = t(`fields.${params.field}`, { defaultValue: '' });
    return fieldLabel ? `${fieldLabel}: ${reason}` : reason;
  }
  // A newer server may send a code that this version does not know.
  return t(`errors.${code}`, { ...params, defaultValue: t('errors.internal_error') });
}
