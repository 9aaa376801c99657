import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Receipt } from '../../../database/repositories/collectionQueries';
import { useMainNavigation } from '../../../navigation/routeTypes';
import { Banner } from '../../common/Banner';
import { CollectionBadge } from '../CollectionBadge';

/** Where the receipt is stored, and for the admin why the server flagged it. */
export function ReceiptStatusBanners({
  receipt: { collection, reviewReasons, isHeld },
}: {
  receipt: Receipt;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const openSyncStatus = (): void => navigation.popTo('Tabs', { screen: 'Sync' });
  return (
    <>
      {collection.sync_state === 'rejected' ? (
        <Banner
          tone="danger"
          title={t('sync.states.rejected')}
          message={t('collections.receipt.rejectedMessage')}
          onPress={openSyncStatus}
        />
      ) : (
        <Banner
          tone="success"
          title={collection.sync_state === 'pending' ? t('common.saved') : t('collections.receipt.synced')}
          trailing={<CollectionBadge collection={collection} />}
        />
      )}
      {isHeld && (
        <Banner
          tone="warning"
          title={t('sync.states.held')}
          message={t('sync.heldMessage')}
          onPress={openSyncStatus}
        />
      )}
      {reviewReasons.map((reason) => (
        <Banner key={reason} tone="warning" icon="flag-outline" message={t(`reviewReasons.${reason}`)} />
      ))}
    </>
  );
}
