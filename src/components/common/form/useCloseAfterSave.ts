import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { showToast } from '../ToastHost';

/** Returns the usual `onSaved` of a form: it confirms the save and goes back. */
export function useCloseAfterSave(): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return () => {
    showToast('success', t('common.saved'));
    navigation.goBack();
  };
}
