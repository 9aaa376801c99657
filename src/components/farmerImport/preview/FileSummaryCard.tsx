import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { importFields } from '../../../../domain/farmerImport/importFile';
import { formatNumber } from '../../../i18n/numberFormat';
import type { ImportPreview } from '../../../services/farmerImport/loadImportPreview';
import { ArtDisc } from '../../common/Art';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Text } from '../../common/Text';

interface FileSummaryCardProps {
  preview: ImportPreview;
  onEditMapping: () => void;
}

export function FileSummaryCard({
  preview: { file, parsedFile },
  onEditMapping,
}: FileSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { sheets, mapping } = parsedFile;
  const rowCount = parsedFile.valid_rows.length + parsedFile.invalid_rows.length;
  const sheetName = sheets.find(({ index }) => index === parsedFile.sheet_index)?.name;
  const unmappedLabels = importFields
    .filter((field) => mapping[field] === null)
    .map((field) => t(`farmerImport.fields.${field}`));

  return (
    <Card className="gap-1 py-3">
      <View className="flex-row items-center gap-3">
        <ArtDisc name="spreadsheet" />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={1} ellipsizeMode="middle">
            {file.name}
          </Text>
          <Text variant="secondary">
            {t('farmerImport.preview.rowCount', { count: rowCount, total: formatNumber(rowCount) })}
          </Text>
        </View>
        <Button variant="link" label={t('farmerImport.preview.columns')} onPress={onEditMapping} />
      </View>
      {sheets.length > 1 && (
        <Text variant="secondary" color="warning">
          {t('farmerImport.preview.oneSheet', { name: sheetName, sheetCount: sheets.length })}
        </Text>
      )}
      {unmappedLabels.length > 0 && (
        <Text variant="secondary" color="warning">
          {t('farmerImport.preview.unmappedFields', { fields: unmappedLabels.join(', ') })}
        </Text>
      )}
    </Card>
  );
}
