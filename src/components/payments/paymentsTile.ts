import Big from 'big.js';
import { t } from 'i18next';

import { getPaidOnDate } from '../../database/repositories/paymentQueries';
import { formatRupees } from '../../i18n/numberFormat';
import type { HomeTile } from '../home/homeTile';

export const paymentsTile: HomeTile = {
  titleKey: 'payments.title',
  art: 'moneyBag',
  permission: 'managePayments',
  open: (navigation) => navigation.navigate('Dues'),
  async loadCaption(db, today) {
    const paid = await getPaidOnDate(db, today);
    return new Big(paid).gt(0)
      ? t('payments.tile.paidToday', { amount: formatRupees(paid, 0) })
      : t('payments.tile.caption');
  },
};
