import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { createOptionalField, idField } from '../../../domain/fields';
import { assignFarms, listFarmIds, listFarms } from '../../database/repositories/farmRepository';
import { listActiveMembers } from '../../database/repositories/memberRepository';
import type { WriteContext } from '../../database/writeContext';
import { useMainNavigation } from '../../navigation/routeTypes';
import { SelectField } from '../common/form/SelectField';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useProfile } from '../common/hooks/useSession';
import { SectionHeader } from '../common/SectionHeader';
import { FarmRow } from '../farms/FarmRow';
import type { MemberDetails } from './MemberScreenLoader';

const SAMPLE_ROWS = { offset: 0, limit: 3 };

/** `successorId` is the member's own id to keep their farms with them, and null to unassign the farms. */
export const successorSchema = z.object({ successorId: createOptionalField(idField) });

/** Returns a function that assigns every farm of `memberId` to `successorId`. */
export function useFarmReassignment(
  memberId: string,
): (context: WriteContext, successorId: string | null) => Promise<void> {
  const filter = { member: useProfile().member, assigneeId: memberId };
  return async (context, successorId) => {
    if (successorId !== memberId)
      await assignFarms(context, await listFarmIds(context.db, filter), successorId);
  };
}

interface SuccessorFieldProps extends Omit<MemberDetails, 'rejection'> {
  control: Control<z.input<typeof successorSchema>, unknown, z.output<typeof successorSchema>>;
}

/** The choice of who takes over a member's farms, above the first few of them. */
export function SuccessorField({ control, member, assignedFarms }: SuccessorFieldProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const filter = { member: useProfile().member, assigneeId: member.id };
  const { data } = useLocalQuery(['successors', member.id], async (db) => ({
    officers: await listActiveMembers(db, 'field'),
    sampleFarms: await listFarms(db, filter, SAMPLE_ROWS),
  }));
  const otherOfficers = data?.officers.filter(({ id }) => id !== member.id) ?? [];

  return (
    <View>
      <SelectField
        control={control}
        name="successorId"
        label={t('members.successor')}
        className="pb-3"
        options={[
          { value: member.id, label: t('members.keepFarms', { name: member.name }) },
          ...otherOfficers.map(({ id, name }) => ({ value: id, label: name })),
          { value: '', label: t('farms.unassigned') },
        ]}
      />
      <SectionHeader title={t('members.farmsToReassign', { count: assignedFarms.farmCount })} />
      {data?.sampleFarms.map((item) => (
        <FarmRow
          key={item.farm.id}
          {...item}
          onPress={() => navigation.navigate('FarmDetail', { farmId: item.farm.id })}
        />
      ))}
    </View>
  );
}
