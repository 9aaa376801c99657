import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { farmerFieldsSchema } from '../../../domain/farmer';
import { decideRejectedRecord } from '../../database/repositories/reviewRepository';
import { SaveFooter } from '../common/form/SaveFooter';
import { TextField } from '../common/form/TextField';
import { useSaveForm } from '../common/form/useSaveForm';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';

const memberCodeSchema = farmerFieldsSchema.pick({ member_code: true });

interface MemberCodeFormProps {
  recordId: string;
  farmerSummary: string;
  onClose: () => void;
}

/** Accepts a rejected farmer under another member ID. Mount it in a `FullScreenModal`. */
export function MemberCodeForm({ recordId, farmerSummary, onClose }: MemberCodeFormProps): ReactNode {
  const { t } = useTranslation();
  const saveForm = useSaveForm({
    schema: memberCodeSchema,
    defaultValues: { member_code: '' },
    save: (context, { member_code }) => decideRejectedRecord(context, recordId, 'accepted', member_code),
    onSaved: onClose,
  });
  return (
    <Screen
      title={t('review.changeMemberCode')}
      onBack={onClose}
      footer={<SaveFooter saveForm={saveForm} label={t('review.accept')} />}
    >
      <Text variant="strong">{farmerSummary}</Text>
      <Text color="text-muted">{t('review.memberCodeExplanation')}</Text>
      <TextField
        control={saveForm.form.control}
        name="member_code"
        kind="code"
        label={t('fields.member_code')}
      />
    </Screen>
  );
}
