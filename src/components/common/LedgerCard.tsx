import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { DetailRow } from './DetailRow';
import { SyncBadge } from './SyncBadge';
import { Text } from './Text';

interface LedgerCardProps {
  icon: ReactNode;
  figure: string;
  caption: string;
  syncState: ComponentProps<typeof SyncBadge>['state'];
  /** A row without a value is omitted. */
  rows: { label: string; value: string | null | undefined }[];
}

/** One stock movement or one entry of a farmer's account, in full. */
export function LedgerCard({ icon, figure, caption, syncState, rows }: LedgerCardProps): ReactNode {
  return (
    <Card>
      <View className="mb-2 flex-row items-center gap-3 border-b border-border pb-3">
        {icon}
        <View accessible className="flex-1 items-start">
          <Text variant="figure">{figure}</Text>
          <Text color="text-muted">{caption}</Text>
          <SyncBadge state={syncState} />
        </View>
      </View>
      {rows.map(({ label, value }) => (value ? <DetailRow key={label} label={label} value={value} /> : null))}
    </Card>
  );
}
