import { type ReactNode, type Ref, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { farmerFieldsSchema } from '../../../domain/farmer';
import { decideRejectedRecord } from '../../database/repositories/reviewRepository';
import { SaveFooter } from '../common/form/SaveFooter';
import { TextField } from '../common/form/TextField';
import { useDiscardConfirmation } from '../common/form/useDiscardConfirmation';
import { useSaveForm } from '../common/form/useSaveForm';
import { FullScreenModal } from '../common/FullScreenModal';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { showToast } from '../common/ToastHost';

const memberCodeSchema = farmerFieldsSchema.pick({ member_code: true });

interface MemberCodeFormProps {
  recordId: string;
  farmerSummary: string;
  onClose: () => void;
}

interface MemberCodePageHandle {
  requestClose: () => void;
}

function MemberCodePage({
  recordId,
  farmerSummary,
  onClose,
  ref,
}: MemberCodeFormProps & { ref: Ref<MemberCodePageHandle> }): ReactNode {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const saveForm = useSaveForm({
    schema: memberCodeSchema,
    defaultValues: { member_code: '' },
    save: (context, { member_code }) => decideRejectedRecord(context, recordId, 'accepted', member_code),
    onSaved() {
      showToast('success', t('common.saved'));
      onClose();
    },
  });

  async function requestClose(): Promise<void> {
    if (saveForm.form.getValues('member_code') === '' || (await confirmDiscard())) onClose();
  }
  useImperativeHandle(ref, () => ({ requestClose }));
  return (
    <Screen
      title={t('review.changeMemberCode')}
      onBack={requestClose}
      footer={<SaveFooter saveForm={saveForm} label={t('review.accept')} />}
    >
      <Text variant="strong">{farmerSummary}</Text>
      <Text color="text-muted">{t('review.memberCodeExplanation')}</Text>
      <TextField
        control={saveForm.form.control}
        name="member_code"
        kind="code"
        label={t('fields.member_code')}
        inputProps={{ autoFocus: true }}
      />
    </Screen>
  );
}

/** Accepts a rejected farmer under another member ID. It covers the page while it is mounted. */
export function MemberCodeForm(props: MemberCodeFormProps): ReactNode {
  // The page asks before it closes, because only a dialog inside the modal shows over it.
  const pageRef = useRef<MemberCodePageHandle>(null);
  return (
    <FullScreenModal onClose={() => pageRef.current?.requestClose()}>
      <MemberCodePage ref={pageRef} {...props} />
    </FullScreenModal>
  );
}
