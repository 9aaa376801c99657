import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../Button';
import { FailureBanner } from '../FailureBanner';
import type { SaveForm } from './useSaveForm';

interface SaveFooterProps extends Pick<ButtonProps, 'variant'> {
  saveForm: Omit<SaveForm<FieldValues, unknown>, 'form'>;
  label?: string;
}

export function SaveFooter({ saveForm, label, variant }: SaveFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FailureBanner title={t('common.notSaved')} failure={saveForm.failure} />
      <Button
        variant={variant}
        label={label ?? t('common.save')}
        onPress={saveForm.submit}
        isBusy={saveForm.isSaving}
      />
    </>
  );
}
