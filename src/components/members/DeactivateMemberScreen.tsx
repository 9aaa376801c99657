import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { createOptionalField, idField } from '../../../domain/fields';
import { assignFarms, listFarmIds, listFarms } from '../../database/repositories/farmRepository';
import { listActiveMembers, setMemberActive } from '../../database/repositories/memberRepository';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { Banner } from '../common/Banner';
import { SaveFooter } from '../common/form/SaveFooter';
import { SelectField } from '../common/form/SelectField';
import { useSaveForm } from '../common/form/useSaveForm';
import { useLocalQuery } from '../common/hooks/useLocalQuery';
import { useProfile } from '../common/hooks/useSession';
import { Screen } from '../common/Screen';
import { SectionHeader } from '../common/SectionHeader';
import { showToast } from '../common/ToastHost';
import { FarmRow } from '../farms/FarmRow';
import { DeviceList } from './DeviceList';
import { MemberCard } from './MemberCard';
import { type MemberDetails, MemberScreenLoader } from './MemberScreenLoader';

const SAMPLE_ROWS = { offset: 0, limit: 3 };
const deactivationSchema = z.object({ successorId: createOptionalField(idField) });

function DeactivationForm({ member, assignedFarms }: MemberDetails): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const farmFilter = { member: useProfile().member, assigneeId: member.id };
  const { data } = useLocalQuery(['deactivation', member.id], async (db) => ({
    officers: await listActiveMembers(db, 'field'),
    sampleFarms: await listFarms(db, farmFilter, SAMPLE_ROWS),
  }));

  const saveForm = useSaveForm({
    schema: deactivationSchema,
    defaultValues: { successorId: member.id },
    async save(context, { successorId }) {
      await setMemberActive(context, member.id, false);
      if (successorId === member.id) return;
      await assignFarms(context, await listFarmIds(context.db, farmFilter), successorId);
    },
    onSaved() {
      showToast('success', t('common.saved'));
      navigation.goBack();
    },
  });
  const officerOptions =
    data?.officers.filter(({ id }) => id !== member.id).map(({ id, name }) => ({ value: id, label: name })) ??
    [];

  return (
    <Screen
      title={t('members.deactivate')}
      footer={<SaveFooter saveForm={saveForm} variant="danger" label={t('members.deactivateConfirm')} />}
    >
      <MemberCard member={member} />
      <Banner tone="warning" message={t('members.deactivateWarning')} />
      <DeviceList memberId={member.id} />
      {assignedFarms.farmCount > 0 && (
        <>
          <View>
            <SectionHeader title={t('members.farmsToReassign', { count: assignedFarms.farmCount })} />
            {data?.sampleFarms.map((item) => (
              <FarmRow
                key={item.farm.id}
                {...item}
                onPress={() => navigation.navigate('FarmDetail', { farmId: item.farm.id })}
              />
            ))}
          </View>
          <SelectField
            control={saveForm.form.control}
            name="successorId"
            label={t('members.successor')}
            options={[
              { value: member.id, label: t('members.keepFarms', { name: member.name }) },
              ...officerOptions,
              { value: '', label: t('farms.unassigned') },
            ]}
          />
        </>
      )}
    </Screen>
  );
}

export function DeactivateMemberScreen({ route }: ScreenProps<'DeactivateMember'>): ReactNode {
  const { t } = useTranslation();
  return (
    <MemberScreenLoader title={t('members.deactivate')} memberId={route.params.memberId}>
      {(details) => <DeactivationForm {...details} />}
    </MemberScreenLoader>
  );
}
