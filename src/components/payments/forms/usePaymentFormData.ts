import type { UseQueryResult } from '@tanstack/react-query';

import type { PaymentMode } from '../../../../domain/ledger/ledgerEntry';
import { lastPaymentMode } from '../../../database/repositories/paymentRepository';
import { useLocalQuery } from '../../common/hooks/useLocalQuery';
import { type FarmerAccount, listFarmerAccounts } from '../farmerAccount';

export interface PaymentFormData {
  accounts: [FarmerAccount, ...FarmerAccount[]];
  defaultMode: PaymentMode;
}

/** The data is null when none of `farmerIds` is on this device. */
export function usePaymentFormData(farmerIds: string[]): UseQueryResult<PaymentFormData | null> {
  return useLocalQuery<PaymentFormData>(['paymentFormData', farmerIds], async (db) => {
    const [firstAccount, ...otherAccounts] = await listFarmerAccounts(db, farmerIds);
    if (!firstAccount) return undefined;
    return {
      accounts: [firstAccount, ...otherAccounts],
      defaultMode: (await lastPaymentMode.get(db)) ?? 'cash',
    };
  });
}
