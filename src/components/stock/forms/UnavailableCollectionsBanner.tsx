import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../common/Banner';
import type { CollectionSelection } from './useCollectionSelection';

export function UnavailableCollectionsBanner({ selection }: { selection: CollectionSelection }): ReactNode {
  const { t } = useTranslation();
  const receiptNumbers = selection.unavailableReceiptNumbers.join(', ');
  return receiptNumbers ? (
    <Banner
      tone="warning"
      title={t('stock.unavailable.title')}
      message={t('stock.unavailable.message', { receiptNumbers })}
    />
  ) : null;
}
