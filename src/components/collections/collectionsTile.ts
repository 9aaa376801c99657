import { t } from 'i18next';

import { getCollectionTotals } from '../../database/repositories/collectionQueries';
import { formatNumber } from '../../i18n/numberFormat';
import type { HomeTile } from '../home/homeTile';

export const collectionsTile: HomeTile = {
  titleKey: 'collections.title',
  art: 'scale',
  permission: 'recordCollections',
  open: (navigation) => navigation.navigate('CollectionList'),
  async loadCaption(db, today) {
    const { receiptCount } = await getCollectionTotals(db, { businessDate: today });
    return t('collections.todayCount', { total: formatNumber(receiptCount) });
  },
};
