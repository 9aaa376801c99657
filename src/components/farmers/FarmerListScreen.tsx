import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '../../navigation/routeTypes';
import { Button } from '../common/Button';
import { usePermission } from '../common/hooks/useSession';
import { FarmerSearchPage } from './FarmerSearchPage';

export function FarmerListScreen({ navigation }: ScreenProps<'FarmerList'>): ReactNode {
  const { t } = useTranslation();
  const canImport = usePermission('importFarmers');

  function renderActions(hasNoFarmers: boolean): ReactNode {
    const importButton = canImport && (
      <Button
        variant={hasNoFarmers ? 'outline' : 'link'}
        icon="microsoft-excel"
        label={t('farmers.import')}
        onPress={() => navigation.navigate('FarmerImport')}
      />
    );
    if (hasNoFarmers) return importButton;
    return (
      <View className="-mt-1 flex-row flex-wrap justify-between gap-x-4">
        {importButton}
        <Button
          variant="link"
          icon="card-account-details-outline"
          label={t('farmers.cards')}
          onPress={() => navigation.navigate('FarmerCards')}
        />
      </View>
    );
  }

  return (
    <FarmerSearchPage
      title={t('farmers.title')}
      onSelect={(farmerId) => navigation.navigate('FarmerDetail', { farmerId })}
      onAdd={() => navigation.navigate('FarmerForm')}
      renderActions={renderActions}
    />
  );
}
