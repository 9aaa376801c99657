import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../ConfirmationProvider';

/** Returns a function that asks whether unsaved input may be lost. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('common.discardInput.title'),
      message: t('common.discardInput.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.discardInput.keepEditing'),
      isDestructive: true,
    });
}
