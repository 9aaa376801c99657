import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  importFields,
  isRequiredField,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  XLSX_MEDIA_TYPE,
} from '../../../domain/farmerImport/importFile';
import { formatNumber } from '../../i18n/numberFormat';
import type { Failure } from '../../services/api/apiTypes';
import { downloadTemplate } from '../../services/farmerImport/importRequests';
import { useAppSelector } from '../../store/store';
import { ArtDisc } from '../common/Art';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FailureBanner } from '../common/FailureBanner';
import { useAction } from '../common/hooks/useAction';
import { useAdapters } from '../common/hooks/useAdapters';
import { useMemberSession } from '../common/hooks/useSession';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';

const TEMPLATE_FILE_NAME = 'kothar-farmers.xlsx';

interface ImportStartPageProps {
  failure: Failure | null;
  isReading: boolean;
  onPickFile: () => void;
}

export function ImportStartPage({ failure, isReading, onPickFile }: ImportStartPageProps): ReactNode {
  const { t, i18n } = useTranslation();
  const { api } = useMemberSession();
  const { files } = useAdapters();
  const isOnline = useAppSelector((state) => state.sync.isOnline);
  const templateSharing = useAction(async () => {
    const content = await downloadTemplate(api, i18n.language);
    await files.shareFile({ name: TEMPLATE_FILE_NAME, content }, XLSX_MEDIA_TYPE);
  });

  return (
    <Screen
      title={t('farmerImport.title')}
      footer={
        <>
          {isOnline ? (
            <FailureBanner title={t('farmerImport.readFailed')} failure={failure} />
          ) : (
            <Banner tone="warning" icon="cloud-off-outline" message={t('farmerImport.start.offline')} />
          )}
          <Button
            icon="file-upload-outline"
            label={isReading ? t('farmerImport.reading') : t('farmerImport.start.chooseFile')}
            onPress={onPickFile}
            isBusy={isReading}
            isDisabled={!isOnline}
          />
        </>
      }
    >
      <View className="items-center gap-1">
        <ArtDisc name="spreadsheet" size={104} variant="state" />
        <Text role="heading" variant="figure" className="mt-1 text-center">
          {t('farmerImport.start.title')}
        </Text>
        <Text color="text-muted" className="text-center">
          {t('farmerImport.start.message')}
        </Text>
      </View>
      <Card className="gap-1.5">
        <Text variant="strong">{t('farmerImport.start.columns')}</Text>
        {importFields.map((field) => (
          <View key={field} accessible className="flex-row items-center gap-3">
            <Text className="flex-1">{t(`farmerImport.fields.${field}`)}</Text>
            {isRequiredField(field) ? (
              <Badge tone="success" label={t('farmerImport.start.required')} />
            ) : (
              <Badge tone="neutral" label={t('farmerImport.start.optional')} />
            )}
          </View>
        ))}
        <Text variant="secondary" className="mt-1 border-t border-border pt-2">
          {t('farmerImport.start.limits', {
            rowCount: formatNumber(MAX_ROW_COUNT),
            megabytes: MAX_FILE_MEGABYTES,
          })}
        </Text>
      </Card>
      <Button
        variant="outline"
        icon="tray-arrow-down"
        label={t('farmerImport.start.template')}
        onPress={templateSharing.run}
        isBusy={templateSharing.isRunning}
        isDisabled={!isOnline}
      />
    </Screen>
  );
}
