import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../navigation/routeTypes';
import { SaveFooter } from '../common/form/SaveFooter';
import { useCloseAfterSave } from '../common/form/useCloseAfterSave';
import { useSaveForm } from '../common/form/useSaveForm';
import { Screen } from '../common/Screen';
import { MemberRow } from './MemberRow';
import { type MemberDetails, MemberScreenLoader } from './MemberScreenLoader';
import { SuccessorField, successorSchema, useFarmReassignment } from './SuccessorField';

function ReassignmentForm({ member, assignedFarms }: MemberDetails): ReactNode {
  const { t } = useTranslation();
  const reassignFarms = useFarmReassignment(member.id);
  const saveForm = useSaveForm({
    schema: successorSchema,
    defaultValues: { successorId: member.id },
    save: (context, { successorId }) => reassignFarms(context, successorId),
    onSaved: useCloseAfterSave(),
  });

  return (
    <Screen
      title={t('members.reassignFarms')}
      footer={<SaveFooter saveForm={saveForm} label={t('members.saveAssignments')} />}
    >
      <MemberRow member={member} />
      <SuccessorField control={saveForm.form.control} member={member} assignedFarms={assignedFarms} />
    </Screen>
  );
}

export function ReassignFarmsScreen({ route }: ScreenProps<'ReassignFarms'>): ReactNode {
  const { t } = useTranslation();
  return (
    <MemberScreenLoader title={t('members.reassignFarms')} memberId={route.params.memberId}>
      {(details) => <ReassignmentForm {...details} />}
    </MemberScreenLoader>
  );
}
