import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { setMemberActive } from '../../database/repositories/memberRepository';
import { type ScreenProps } from '../../navigation/routeTypes';
import { Banner } from '../common/Banner';
import { SaveFooter } from '../common/form/SaveFooter';
import { useCloseAfterSave } from '../common/form/useCloseAfterSave';
import { useSaveForm } from '../common/form/useSaveForm';
import { Screen } from '../common/Screen';
import { DeviceList } from './DeviceList';
import { MemberRow } from './MemberRow';
import { type MemberDetails, MemberScreenLoader } from './MemberScreenLoader';
import { SuccessorField, successorSchema, useFarmReassignment } from './SuccessorField';

function DeactivationForm({ member, assignedFarms }: MemberDetails): ReactNode {
  const { t } = useTranslation();
  const reassignFarms = useFarmReassignment(member.id);
  const saveForm = useSaveForm({
    schema: successorSchema,
    defaultValues: { successorId: member.id },
    async save(context, { successorId }) {
      await setMemberActive(context, member.id, false);
      await reassignFarms(context, successorId);
    },
    onSaved: useCloseAfterSave(),
  });

  return (
    <Screen
      title={t('members.deactivate')}
      footer={<SaveFooter saveForm={saveForm} variant="danger" label={t('members.deactivateConfirm')} />}
    >
      <MemberRow member={member} />
      <Banner tone="warning" message={t('members.deactivateWarning')} />
      {assignedFarms.farmCount > 0 && (
        <SuccessorField control={saveForm.form.control} member={member} assignedFarms={assignedFarms} />
      )}
      <DeviceList memberId={member.id} />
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
