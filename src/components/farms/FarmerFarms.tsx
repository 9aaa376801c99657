import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listFarms } from '../../database/repositories/farmRepository';
import type { Farmer } from '../../database/tables/farmers';
import { useMainNavigation } from '../../navigation/routeTypes';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { usePermission, useProfile } from '../common/hooks/useSession';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { FarmRow } from './FarmRow';

const FIRST_ROWS = { offset: 0, limit: 100 };

/** The section of a farmer's detail that lists the farms which the member manages. */
export function FarmerFarms({ farmer }: { farmer: Farmer }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const seesAllFarms = usePermission('assignFarms');
  const filter = { member: useProfile().member, farmerId: farmer.id };
  const { data: items } = useLocalQuery(['farmerFarms', filter], (db) => listFarms(db, filter, FIRST_ROWS));
  const addAction = {
    label: t('farms.add'),
    onPress: () => navigation.push('FarmForm', { farmerId: farmer.id }),
  };

  return (
    <View>
      <SectionHeader title={t('farms.title')} action={farmer.deleted ? undefined : addAction} />
      {items?.map((item) => (
        <FarmRow
          key={item.farm.id}
          {...item}
          hidesFarmer
          onPress={() => navigation.push('FarmDetail', { farmId: item.farm.id })}
        />
      ))}
      {items?.length === 0 && (
        <Text color="text-muted">{seesAllFarms ? t('farms.noneForFarmer') : t('farms.noneManaged')}</Text>
      )}
    </View>
  );
}
