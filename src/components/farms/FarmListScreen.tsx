import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routeTypes';
import { FarmSearchPage } from './FarmSearchPage';

export function FarmListScreen({ navigation }: ScreenProps<'FarmList'>): ReactNode {
  const { t } = useTranslation();
  return (
    <FarmSearchPage
      title={t('farms.title')}
      action={{
        icon: 'map-outline',
        label: t('farms.map.title'),
        onPress: () => navigation.navigate('FarmMap'),
      }}
      onSelect={(farmId) => navigation.navigate('FarmDetail', { farmId })}
    />
  );
}
