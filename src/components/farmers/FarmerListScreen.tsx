import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routeTypes';
import { Button } from '../common/Button';
import { Chip, ChipRow } from '../common/Chips';
import { usePermission } from '../common/hooks/useSession';
import { FarmerSearchPage } from './FarmerSearchPage';

export function FarmerListScreen({ navigation }: ScreenProps<'FarmerList'>): ReactNode {
  const { t } = useTranslation();
  const canImport = usePermission('importFarmers');
  const importAction = {
    icon: 'microsoft-excel' as const,
    label: t('farmers.import'),
    onPress: () => navigation.navigate('FarmerImport'),
  };

  function renderActions(hasNoFarmers: boolean): ReactNode {
    if (hasNoFarmers) return canImport && <Button variant="outline" {...importAction} />;
    return (
      <ChipRow>
        {canImport && <Chip {...importAction} />}
        <Chip
          icon="card-account-details-outline"
          label={t('farmers.cards')}
          onPress={() => navigation.navigate('FarmerCards')}
        />
      </ChipRow>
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
