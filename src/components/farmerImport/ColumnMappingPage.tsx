import type { ReactNode } from 'react';
import { type FieldErrors, type Resolver, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  buildFieldRecord,
  type ColumnMapping,
  type ImportColumn,
  type ImportField,
  importFields,
  isRequiredField,
  listMappingIssues,
  type ParsedFarmerFile,
  type ParseOptions,
} from '../../../domain/farmerImport/importFile';
import { joinDetails } from '../../i18n/format';
import type { Failure } from '../../services/api/apiTypes';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { FilterChips } from '../common/Chips';
import { FailureBanner } from '../common/FailureBanner';
import { FieldFrame } from '../common/form/FieldFrame';
import { SelectField, type SelectOption } from '../common/form/SelectField';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { useBackHandler } from './useBackHandler';

const UNMAPPED_VALUE = '';
const LETTER_COUNT = 26;

/** Each value is a column index as text, or UNMAPPED_VALUE. */
type MappingValues = Record<ImportField, string>;

/** Returns a spreadsheet's name of the zero-based `columnIndex`: A to Z, then AA. */
function getColumnLetters(columnIndex: number): string {
  const prefix =
    columnIndex < LETTER_COUNT ? '' : getColumnLetters(Math.floor(columnIndex / LETTER_COUNT) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % LETTER_COUNT));
}

function createMappingResolver(columns: ImportColumn[]): Resolver<MappingValues, unknown, ColumnMapping> {
  return (values) => {
    const mapping = buildFieldRecord((field) =>
      values[field] === UNMAPPED_VALUE ? null : Number(values[field]),
    );
    const issues = listMappingIssues(mapping, columns);
    if (issues.length === 0) return { values: mapping, errors: {} };
    const errors: FieldErrors<MappingValues> = Object.fromEntries(
      issues.map(({ field, reason }) => [field, { type: 'validate', message: reason }]),
    );
    return { values: {}, errors };
  };
}

interface ColumnMappingPageProps {
  parsedFile: ParsedFarmerFile;
  failure: Failure | null;
  isReading: boolean;
  onSubmit: (options: ParseOptions) => void;
  onBack: () => void;
}

export function ColumnMappingPage({
  parsedFile,
  failure,
  isReading,
  onSubmit,
  onBack,
}: ColumnMappingPageProps): ReactNode {
  const { t } = useTranslation();
  const { columns, sheets, sheet_index: sheetIndex, header_row_number: headerRowNumber } = parsedFile;
  const { control, handleSubmit } = useForm<MappingValues, unknown, ColumnMapping>({
    resolver: createMappingResolver(columns),
    defaultValues: buildFieldRecord((field) => String(parsedFile.mapping[field] ?? UNMAPPED_VALUE)),
  });
  const values = useWatch({ control });
  useBackHandler(onBack);

  const columnOptions: SelectOption[] = columns.map(({ index, header, samples }) => ({
    value: String(index),
    label: joinDetails(getColumnLetters(index), header),
    subtitle: [...new Set(samples)].join(', '),
  }));
  const unmappedOption = { value: UNMAPPED_VALUE, label: t('farmerImport.mapping.unmapped') };
  const ambiguousLabels = parsedFile.ambiguous_fields.map((field) => t(`farmerImport.fields.${field}`));

  return (
    <Screen
      title={t('farmerImport.mapping.title')}
      footer={
        <>
          <FailureBanner title={t('farmerImport.readFailed')} failure={failure} />
          <Button
            label={isReading ? t('farmerImport.reading') : t('farmerImport.mapping.submit')}
            onPress={handleSubmit((mapping) => onSubmit({ sheetIndex, mapping }))}
            isBusy={isReading}
          />
        </>
      }
    >
      <Text color="text-muted">
        {headerRowNumber === null
          ? t('farmerImport.mapping.noHeader')
          : t('farmerImport.mapping.headerRow', { rowNumber: headerRowNumber })}
      </Text>
      {ambiguousLabels.length > 0 && (
        <Banner
          tone="warning"
          message={t('farmerImport.mapping.ambiguous', { fields: ambiguousLabels.join(', ') })}
        />
      )}
      {sheets.length > 1 && (
        <FieldFrame label={t('farmerImport.mapping.sheet')}>
          <FilterChips
            options={sheets.map(({ index, name }) => ({ value: index, label: name }))}
            value={sheetIndex}
            onChange={(index) => onSubmit({ sheetIndex: index })}
          />
        </FieldFrame>
      )}
      {importFields.map((field) => (
        <SelectField
          key={field}
          control={control}
          name={field}
          label={t(`farmerImport.fields.${field}`)}
          isOptional={!isRequiredField(field)}
          options={isRequiredField(field) ? columnOptions : [unmappedOption, ...columnOptions]}
          hint={columnOptions.find((option) => option.value === values[field])?.subtitle}
        />
      ))}
    </Screen>
  );
}
