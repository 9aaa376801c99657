import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '../../i18n/format';
import { useMainNavigation } from '../../navigation/routeTypes';
import { ArtDisc } from '../common/Art';
import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';
import { EmptySection } from '../farms/EmptySection';
import { formatAcres, formatHectares } from '../maps/formatArea';
import type { MemberDetails } from './MemberScreenLoader';

/** A member who is deactivated or has lost the field role can still have farms, which can only be passed on. */
export function AssignedFarmsSection({
  member,
  assignedFarms: { farmCount, areaHa },
}: Omit<MemberDetails, 'rejection'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const memberId = member.id;
  const canTakeFarms = member.active && member.roles.includes('field');
  if (!canTakeFarms && farmCount === 0) return null;

  return (
    <View>
      <SectionHeader
        title={t('farms.title')}
        action={
          canTakeFarms
            ? {
                label: t('members.assignFarms'),
                onPress: () => navigation.navigate('AssignFarms', { memberId }),
              }
            : undefined
        }
      />
      {farmCount === 0 ? (
        <EmptySection art="seedling" message={t('members.noAssignedFarms')} />
      ) : (
        <ListRow
          leading={<ArtDisc name="seedling" />}
          title={t('members.assignedFarms', { count: farmCount })}
          subtitle={joinDetails(formatHectares(areaHa), formatAcres(areaHa))}
        />
      )}
      {!canTakeFarms && (
        <Button
          variant="outline"
          icon="account-arrow-right-outline"
          label={t('members.reassignFarms')}
          onPress={() => navigation.navigate('ReassignFarms', { memberId })}
          className="mt-3"
        />
      )}
    </View>
  );
}
