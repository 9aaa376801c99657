import { useTranslation } from 'react-i18next';

import { showToast } from '../ToastHost';
import { useAdapters } from './useAdapters';

/** Returns a function that confirms a write with a haptic and a toast. `useSaveForm` plays its own haptic. */
export function useSaveFeedback(): (message?: string) => void {
  const { t } = useTranslation();
  const { playSuccessHaptic } = useAdapters();
  return (message = t('common.saved')) => {
    playSuccessHaptic();
    showToast('success', message);
  };
}
