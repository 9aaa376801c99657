import { type ReactNode, useState } from 'react';
import { type FieldError, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { memberFieldsSchema, saveMemberOperation } from '../../../domain/member';
import { type Role, roles } from '../../../domain/permissions';
import { getNationalNumber } from '../../../domain/phone';
import { saveMember } from '../../database/repositories/memberRepository';
import { type Member, members } from '../../database/tables/organisationTables';
import { type ScreenProps, useMainNavigation } from '../../navigation/routeTypes';
import { useConfirmation } from '../common/ConfirmationProvider';
import { FailureBanner } from '../common/FailureBanner';
import { FieldErrorText, FieldFrame } from '../common/form/FieldFrame';
import { SaveFooter } from '../common/form/SaveFooter';
import { TextField } from '../common/form/TextField';
import { type EditedRow, useEditedRow } from '../common/form/useEditedRow';
import { useSaveForm } from '../common/form/useSaveForm';
import { useProfile } from '../common/hooks/useSession';
import { ListRow } from '../common/ListRow';
import { QueryScreen } from '../common/QueryScreen';
import { Screen } from '../common/Screen';
import { showToast } from '../common/ToastHost';

function MemberForm({ title, id, row: member, rejection }: EditedRow<Member> & { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const requestConfirmation = useConfirmation();
  const isOwnProfile = useProfile().member.id === id;
  const [shownRoles] = useState(member?.roles ?? []);

  const saveForm = useSaveForm({
    schema: memberFieldsSchema,
    defaultValues: {
      name: member?.name ?? '',
      phone: member ? getNationalNumber(member.phone) : '',
      email: member?.email ?? '',
      roles: shownRoles,
    },
    confirmSave: async (fields) =>
      !isOwnProfile ||
      fields.roles.includes('admin') ||
      requestConfirmation({
        title: t('members.leaveAdminTitle'),
        message: t('members.leaveAdminMessage'),
        confirmLabel: t('members.leaveAdminConfirm'),
        isDestructive: true,
      }),
    save: (context, fields) => saveMember(context, id, fields, shownRoles),
    onSaved(fields) {
      showToast('success', t('common.saved'));
      if (isOwnProfile && !fields.roles.includes('admin')) navigation.popToTop();
      else if (member) navigation.goBack();
      else navigation.replace('MemberDetail', { memberId: id });
    },
  });
  const { control, formState, setFocus, setValue } = saveForm.form;
  const chosenRoles = useWatch({ control, name: 'roles' });

  function toggleRole(role: Role): void {
    const newRoles = roles.filter((other) => chosenRoles.includes(other) !== (other === role));
    setValue('roles', newRoles, { shouldDirty: true, shouldValidate: formState.isSubmitted });
  }

  return (
    <Screen
      title={title}
      footer={<SaveFooter saveForm={saveForm} label={member ? undefined : t('members.saveInvitation')} />}
    >
      <FailureBanner title={t('sync.states.rejected')} failure={rejection} />
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('fields.name')}
        onNext={() => setFocus('phone')}
        inputProps={{ autoFocus: !member }}
      />
      <TextField
        control={control}
        name="phone"
        kind="phone"
        label={t('fields.phone')}
        prefix="+91"
        hint={t('members.phoneHint')}
        onNext={() => setFocus('email')}
      />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t('fields.email')}
        isOptional
        hint={t('members.emailHint')}
      />
      <FieldFrame label={t('fields.roles')}>
        {/* Below the list, the error would be off a small screen. */}
        <FieldErrorText error={formState.errors.roles as FieldError | undefined} />
        <View>
          {roles.map((role) => (
            <ListRow
              key={role}
              title={t(`roles.${role}`)}
              subtitle={t(`members.roleDescriptions.${role}`)}
              isChecked={chosenRoles.includes(role)}
              onPress={() => toggleRole(role)}
            />
          ))}
        </View>
      </FieldFrame>
    </Screen>
  );
}

export function MemberFormScreen({ route }: ScreenProps<'MemberForm'>): ReactNode {
  const { t } = useTranslation();
  const memberId = route.params?.memberId;
  const query = useEditedRow(members, saveMemberOperation, memberId);
  const title = memberId ? t('members.edit') : t('members.invite');
  return (
    <QueryScreen title={title} skeleton="form" query={query}>
      {(editedRow) => <MemberForm key={editedRow.id} title={title} {...editedRow} />}
    </QueryScreen>
  );
}
