import type { PaymentKind } from '../../../domain/ledger/ledgerEntry';
import type { RouteDefinitions } from '../../navigation/routeTypes';
import { DuesScreen } from './dues/DuesScreen';
import { FarmerAccountScreen } from './FarmerAccountScreen';
import { BatchPaymentScreen } from './forms/BatchPaymentScreen';
import { CorrectionFormScreen } from './forms/CorrectionFormScreen';
import { PaymentFormScreen } from './forms/PaymentFormScreen';
import { ReversalFormScreen } from './forms/ReversalFormScreen';
import { LedgerEntryScreen } from './LedgerEntryScreen';
import { StatementScreen } from './statement/StatementScreen';

export type PaymentParamList = {
  /** A new `savedBatchId` resets the list's search and selection. */
  Dues: { savedBatchId?: string } | undefined;
  FarmerAccount: { farmerId: string };
  Statement: { farmerId: string };
  PaymentForm: { kind?: PaymentKind; farmerId?: string } | undefined;
  /** `farmerIds` is comma-separated, because a deep link carries only text. */
  BatchPayment: { farmerIds: string };
  CorrectionForm: { farmerId?: string } | undefined;
  LedgerEntry: { entryId: string };
  ReversalForm: { entryId: string };
};

const permission = 'managePayments';

export const paymentRoutes: RouteDefinitions<keyof PaymentParamList> = {
  Dues: { component: DuesScreen, path: 'payments', permission },
  FarmerAccount: { component: FarmerAccountScreen, path: 'payments/farmers/:farmerId', permission },
  Statement: { component: StatementScreen, path: 'payments/farmers/:farmerId/statement', permission },
  PaymentForm: { component: PaymentFormScreen, path: 'payments/form', permission },
  BatchPayment: { component: BatchPaymentScreen, path: 'payments/batch/:farmerIds', permission },
  CorrectionForm: { component: CorrectionFormScreen, path: 'payments/correction', permission },
  LedgerEntry: { component: LedgerEntryScreen, path: 'payments/entries/:entryId', permission },
  ReversalForm: { component: ReversalFormScreen, path: 'payments/entries/:entryId/reverse', permission },
};
