import Big from 'big.js';
import { t } from 'i18next';
import { useState } from 'react';

import { sumDecimals } from '../../../../domain/decimal';
import { calculateExcess } from '../../../../domain/ledger/balance';
import { listPaymentsOnDate } from '../../../database/repositories/paymentQueries';
import type { PaymentInput } from '../../../database/repositories/paymentRepository';
import type { FarmerLedgerEntry } from '../../../database/tables/ledgerTables';
import { formatRupees } from '../../../i18n/numberFormat';
import { useAppSelector } from '../../../store/store';
import { Banner } from '../../common/Banner';
import { useConfirmation } from '../../common/ConfirmationProvider';
import { useMemberSession } from '../../common/hooks/useSession';
import type { FarmerAccount } from '../farmerAccount';
import { formatBalance } from '../paymentFormat';

interface PaymentCheck {
  input: PaymentInput;
  account: FarmerAccount;
  /** The farmer's balance when the form opened. */
  initialBalance: string | undefined;
  paymentsOnDate: FarmerLedgerEntry[];
}

function listWarnings({
  input,
  account: { farmer, totals },
  initialBalance,
  paymentsOnDate,
}: PaymentCheck): string[] {
  const { name } = farmer;
  const warnings: string[] = [];
  if (initialBalance !== undefined && new Big(totals.balance).lt(initialBalance))
    warnings.push(t('payments.warnings.balanceFell', { name, balance: formatBalance(totals.balance) }));
  if (paymentsOnDate.some((entry) => entry.farmer_id === farmer.id && entry.amount === input.amount))
    warnings.push(t('payments.warnings.repeated', { name, amount: formatRupees(input.amount) }));
  const excess = input.kind === 'payment' && calculateExcess(input.amount, totals.balance);
  if (excess) warnings.push(t('payments.warnings.excess', { name, amount: formatRupees(excess) }));
  return warnings;
}

/** Returns a function that asks before payments of one date are saved: always for several, and for one that looks wrong. */
export function usePaymentConfirmation(
  accounts: FarmerAccount[],
): (inputs: PaymentInput[]) => Promise<boolean> {
  const { database } = useMemberSession();
  const requestConfirmation = useConfirmation();
  const isPullComplete = useAppSelector((state) => state.sync.initialPullPhase === 'complete');
  const [initialBalances] = useState(
    () => new Map(accounts.map(({ farmer, totals }) => [farmer.id, totals.balance])),
  );

  return async (inputs) => {
    const [firstInput] = inputs;
    if (!firstInput) return false;
    const paymentsOnDate = await database.read((db) => listPaymentsOnDate(db, firstInput.entry_date));
    const warnings = inputs.flatMap((input) => {
      const account = accounts.find(({ farmer }) => farmer.id === input.farmer_id);
      const initialBalance = initialBalances.get(input.farmer_id);
      return account ? listWarnings({ input, account, initialBalance, paymentsOnDate }) : [];
    });
    if (!isPullComplete) warnings.unshift(t('payments.warnings.incomplete'));
    if (inputs.length === 1 && warnings.length === 0) return true;

    return requestConfirmation({
      title: t('payments.form.confirmTitle', {
        count: inputs.length,
        amount: formatRupees(sumDecimals(inputs.map((input) => input.amount))),
        mode: t(`payments.modes.${firstInput.mode}`),
      }),
      message: warnings.length === 0 ? t('payments.form.recordOnly') : undefined,
      details: warnings.map((warning, index) => <Banner key={index} tone="warning" message={warning} />),
      confirmLabel: warnings.length > 0 ? t('payments.form.saveAnyway') : t('common.save'),
      cancelLabel: t('common.discardInput.keepEditing'),
    });
  };
}
