import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routeTypes';
import { FarmerSearchPage } from './FarmerSearchPage';

export function FarmerListScreen({ navigation }: ScreenProps<'FarmerList'>): ReactNode {
  const { t } = useTranslation();
  return (
    <FarmerSearchPage
      title={t('farmers.title')}
      onSelect={(farmer) => navigation.navigate('FarmerDetail', { farmerId: farmer.id })}
      onAdd={() => navigation.navigate('FarmerForm')}
    />
  );
}
