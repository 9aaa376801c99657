import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { LedgerEntryKind } from '../../../domain/ledger/ledgerEntry';
import { Icon, type IconName } from '../common/Icon';
import { type Tone, tones } from '../common/tones';

const appearances: Record<LedgerEntryKind | 'collection', { icon: IconName; tone: Tone }> = {
  collection: { icon: 'scale-balance', tone: 'success' },
  payment: { icon: 'currency-inr', tone: 'info' },
  advance: { icon: 'hand-coin-outline', tone: 'info' },
  correction: { icon: 'tune-variant', tone: 'warning' },
  reversal: { icon: 'undo-variant', tone: 'neutral' },
};

export function EntryIcon({ kind }: { kind: keyof typeof appearances }): ReactNode {
  const { icon, tone } = appearances[kind];
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-full ${tones[tone].backgroundClass}`}>
      <Icon name={icon} size={20} color={tones[tone].color} />
    </View>
  );
}
