import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

export function FarmerImportScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('farmerImport.title')}>
      <EmptyState
        art="spreadsheet"
        title={t('farmerImport.start.title')}
        message={t('farmerImport.start.message')}
      />
    </Screen>
  );
}
