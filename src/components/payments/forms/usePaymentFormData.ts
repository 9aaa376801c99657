import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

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
  // A closing form keeps its result in the query cache, with the balance from before its own payment.
  const formId = useId();
  return useLocalQuery<PaymentFormData>(['paymentFormData', formId, farmerIds], async (db) => {
    const [firstAccount, ...otherAccounts] = await listFarmerAccounts(db, farmerIds);
    if (!firstAccount) return undefined;
    return {
      accounts: [firstAccount, ...otherAccounts],
      defaultMode: (await lastPaymentMode.get(db)) ?? 'cash',
    };
  });
}
