import type { ReactNode } from 'react';

import type { LedgerEntryKind } from '../../../domain/ledger/ledgerEntry';
import { IconDisc, type IconDiscProps } from '../common/IconDisc';

const appearances: Record<LedgerEntryKind | 'collection', IconDiscProps> = {
  collection: { icon: 'scale-balance', tone: 'success' },
  payment: { icon: 'currency-inr', tone: 'info' },
  advance: { icon: 'hand-coin-outline', tone: 'info' },
  correction: { icon: 'tune-variant', tone: 'warning' },
  reversal: { icon: 'undo-variant', tone: 'neutral' },
};

export function EntryIcon({ kind }: { kind: keyof typeof appearances }): ReactNode {
  return <IconDisc {...appearances[kind]} />;
}
