import { t } from 'i18next';

import type { Failure } from '../services/api/apiTypes';
import { formatKg } from './format';

/** Translates a field schema's issue message. Messages without a translation, such as zod's own, get a general text. */
export function getValidationMessage(messageKey: string): string {
  return t(`validation.${messageKey}`, { defaultValue: t('validation.invalid') });
}

/** A parameter whose name ends in `_kg` is a weight. */
function formatParams(params: Failure['params']): Failure['params'] {
  return Object.fromEntries(
    Object.entries(params).map(([name, value]) => [name, name.endsWith('_kg') ? formatKg(value) : value]),
  );
}

export function getFailureMessage({ code, params }: Failure): string {
  if (code === 'invalid_field') {
    const reason = getValidationMessage(String(params.reason));
    const fieldLabel = t(`fields.${params.field}`, { defaultValue: '' });
    return fieldLabel ? `${fieldLabel}: ${reason}` : reason;
  }
  // A newer server may send a code that this version does not know.
  const message = t(`errors.${code}`, { ...formatParams(params), defaultValue: t('errors.internal_error') });
  if (params.last_outflow_kg === undefined) return message;
  return `${message} ${t('stock.lastOutflow', { quantity: formatKg(params.last_outflow_kg), name: params.last_outflow_by })}`;
}
