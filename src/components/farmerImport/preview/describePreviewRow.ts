import { t } from 'i18next';

import type { FarmerFields } from '../../../../domain/farmer';
import type { ImportField, RowIssue } from '../../../../domain/farmerImport/importFile';
import type { DuplicateSource } from '../../../../domain/farmerImport/planImport';
import { getValidationMessage } from '../../../i18n/errorMessages';
import { joinDetails } from '../../../i18n/format';
import { formatPhoneNumber } from '../../../i18n/numberFormat';
import type { PreviewRow } from './previewGroups';

const NO_BREAK_SPACE = '\u00a0';

function formatField(fields: FarmerFields, field: ImportField): string | null {
  const value = fields[field];
  if (value === null) return null;
  if (field === 'phone') return formatPhoneNumber(value).replace(/ /g, NO_BREAK_SPACE);
  return field === 'bank_last4' ? `••••${value}` : value;
}

function describeSource(source: DuplicateSource): string {
  if ('rowNumber' in source) return t('farmerImport.preview.sourceRow', { rowNumber: source.rowNumber });
  return `${source.farmer.name} (${source.farmer.member_code})`;
}

function describeIssue({ field, reason, value }: RowIssue): string {
  const message = getValidationMessage(reason);
  if (field === null) return message;
  return `${t(`farmerImport.fields.${field}`)}${value && ` “${value}”`}: ${message}`;
}

/** Returns the lines that say what the import does with `row`, or why it does nothing. */
export function listRowNotes(row: PreviewRow): string[] {
  switch (row.kind) {
    case 'new':
      return [joinDetails(formatField(row.fields, 'phone'), formatField(row.fields, 'bank_last4'))].filter(
        Boolean,
      );
    case 'unchanged':
      return [t('farmerImport.preview.unchanged')];
    case 'update':
      return row.changedFields.map((field) =>
        t('farmerImport.preview.change', {
          field: t(`farmerImport.fields.${field}`),
          oldValue: formatField(row.farmer, field) ?? t('common.notGiven'),
          newValue: formatField(row.fields, field),
        }),
      );
    case 'duplicate':
    case 'possibleDuplicate':
      return [
        t(`farmerImport.preview.duplicateReasons.${row.reason}`, { source: describeSource(row.source) }),
      ];
    case 'error':
      return row.issues.map(describeIssue);
  }
}
